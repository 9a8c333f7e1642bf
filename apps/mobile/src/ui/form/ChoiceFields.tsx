import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Checkbox, Tick } from '../Checkbox';
import { ChipGroup, MultiChipGroup, optionName, type Option } from '../Chips';
import { IconTile } from '../Icon';
import { Column } from '../Layout';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';
import { Touchable } from '../Touchable';
import { Field, FieldError, type FieldProps } from './Field';

export type OptionsFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  options: readonly Option<string>[];
};

/** One of a few, as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionsFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <ChipGroup
        label={frame.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** Several of a few, as chips. Give it an array as its default value. */
export function MultiChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionsFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <MultiChipGroup
        label={frame.label}
        options={options}
        values={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}

/** One of a few that each need a sentence, as cards. */
export function CardChoiceField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionsFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const colors = useColors();
  return (
    <Field {...frame} error={fieldState.error?.message}>
      <Column role="radiogroup" aria-label={frame.label} gap="sm">
        {options.map(({ value, label, description, icon }) => {
          const checked = value === field.value;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={checked}
              {...optionName({ label, description })}
              onPress={() => field.onChange(value)}
              style={[
                styles.card,
                {
                  backgroundColor: colors.surface,
                  borderColor: checked ? colors.primary : colors.hairline,
                },
              ]}
            >
              {icon && <IconTile icon={icon} size={44} />}
              <Column gap="none" grow>
                <Text variant="strong">{label}</Text>
                {description ? (
                  <Text variant="small" tone="muted">
                    {description}
                  </Text>
                ) : null}
              </Column>
              <Tick checked={checked} round />
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="none">
      <Checkbox label={label} checked={Boolean(field.value)} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
});
