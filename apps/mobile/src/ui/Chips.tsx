import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text } from './Text';
import { radius, space, touchTarget, useColors } from './theme';
import { Touchable } from './Touchable';
import { useGutter, useIsWide } from './useIsWide';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  icon?: IconType;
  description?: string;
}

/** A phone reads the description as a hint. In a browser, the name must hold all the visible words. */
export function optionName({
  label,
  description,
}: Omit<Option<string>, 'value'>): AccessibilityProps {
  return Platform.OS === 'web' ? {} : { 'aria-label': label, accessibilityHint: description };
}

interface ChipProps {
  label: string;
  icon?: IconType;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, icon, selected, onPress, role = 'checkbox' }: ChipProps): ReactNode {
  const colors = useColors();
  // A tick says "chosen" without relying on colour.
  const shownIcon = selected ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          {
            backgroundColor: selected ? colors.primarySoft : colors.surface,
            borderColor: selected ? colors.primary : colors.hairline,
          },
        ]}
      >
        {shownIcon && <Icon icon={shownIcon} size={16} tone={selected ? 'primary' : 'muted'} />}
        <Text variant="label" tone={selected ? 'primary' : 'ink'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface GroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  /** On a phone, one line that scrolls to the screen's edges, instead of wrapping. */
  scroll?: boolean;
}

function Group({
  label,
  role,
  scroll,
  children,
}: {
  label: string;
  role: 'radiogroup' | 'group';
  scroll?: boolean;
  children: ReactNode;
}): ReactNode {
  const gutter = useGutter();
  // A mouse cannot swipe sideways.
  const scrolls = !useIsWide() && scroll;
  const chips = (
    <View role={role} aria-label={label} style={[styles.group, !scrolls && { flexWrap: 'wrap' }]}>
      {children}
    </View>
  );
  if (!scrolls) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, marginHorizontal: -gutter }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

export function ChipGroup<Value extends string>({
  options,
  value,
  onChange,
  ...group
}: GroupProps<Value> & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}): ReactNode {
  return (
    <Group role="radiogroup" {...group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

export function MultiChipGroup<Value extends string>({
  options,
  values,
  onChange,
  ...group
}: GroupProps<Value> & {
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}): ReactNode {
  const toggle = (value: Value): void =>
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  return (
    <Group role="group" {...group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          selected={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: space.sm },
  target: {
    minHeight: touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.xl,
  },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
