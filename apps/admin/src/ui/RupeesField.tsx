import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

export function RupeesField(props: TextInputProps): ReactNode {
  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      leftSection="₹"
      leftSectionPointerEvents="none"
      {...props}
    />
  );
}
