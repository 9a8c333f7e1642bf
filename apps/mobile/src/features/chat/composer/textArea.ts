import type { TextInput, TextInputProps } from 'react-native';

/** A phone's text box grows by itself. */
export const fitToText: (input: TextInput | null) => void = () => undefined;

/** On a phone, Enter starts a new line. */
export const textAreaProps: (onEnter: () => void) => TextInputProps = () => ({});
