import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, space, touchTarget, useColors } from './theme';
import { Touchable } from './Touchable';

/** The box of a checkbox, or the ring of a radio button. */
export function Tick({ checked, round }: { checked: boolean; round?: boolean }): ReactNode {
  const colors = useColors();
  const paint = checked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.box, paint, round && { borderRadius: radius.pill }]}>
      {checked && <Icon icon={Check} size={16} color={colors.onPrimary} />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  hideLabel?: boolean;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, hideLabel, checked, onChange }: CheckboxProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      style={[styles.row, hideLabel && styles.alone]}
    >
      <Tick checked={checked} />
      {!hideLabel && <Text>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  alone: { width: touchTarget, justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    borderWidth: 2,
    borderRadius: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
