import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';
import { Text } from '../Text';
import { fontFamily, radius, space, touchTarget, typeScale, useColors } from '../theme';

export function useInputFrame(isInvalid: boolean, isFocused = false): ViewStyle {
  const colors = useColors();
  const accent = isInvalid ? colors.danger : colors.primary;
  return {
    ...styles.frame,
    backgroundColor: colors.surface,
    borderColor: isInvalid || isFocused ? accent : colors.outline,
    boxShadow: isFocused ? `inset 0 0 0 1px ${accent}` : undefined,
  };
}

export interface InputProps extends TextInputProps {
  label: string;
  /** Fixed text before what is typed, such as `+91`. */
  prefix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A bare text box. Forms use `TextField`. */
export function Input({
  label,
  prefix,
  leading,
  trailing,
  invalid = false,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={useInputFrame(invalid, isFocused)}>
      {leading}
      {prefix ? (
        <Text variant="strong" tone="muted" style={styles.prefix}>
          {prefix}
        </Text>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, rest.multiline && styles.multiline, { color: colors.ink }, style]}
        {...rest}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: touchTarget + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontFamily,
    fontSize: typeScale.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, lineHeight: typeScale.body.lineHeight, textAlignVertical: 'top' },
});
