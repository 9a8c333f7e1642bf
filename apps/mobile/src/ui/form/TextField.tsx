import {
  cityName,
  formatRupees,
  groupDigits,
  knownCities,
  knownCity,
  rupeesInput,
} from '@seedha/domain';
import { useId, type ReactNode } from 'react';
import { useController, useWatch, type FieldValues } from 'react-hook-form';
import { useLanguage } from '@/i18n';
import { Chip } from '../Chips';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues> = Omit<FieldProps<Values>, 'hint'> &
  Omit<InputProps, 'ref' | 'value'> & {
    hint?: ReactNode;
    /** Shows how much of this limit is used. Typing is never cut off. */
    maxChars?: number;
  };

const asText = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? String(value) : '';

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  optional,
  maxChars,
  onChangeText,
  ...input
}: TextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const noteId = useId();
  const text = asText(field.value);
  const used =
    maxChars && text ? `${groupDigits(text.length)} / ${groupDigits(maxChars)}` : undefined;
  return (
    <Field
      label={label}
      optional={optional}
      hint={used ?? hint}
      error={fieldState.error?.message}
      noteId={noteId}
    >
      <Input
        ref={field.ref}
        label={label}
        aria-describedby={noteId}
        invalid={fieldState.invalid}
        value={text}
        onChangeText={(typed) => {
          field.onChange(typed);
          onChangeText?.(typed);
        }}
        onBlur={field.onBlur}
        {...input}
      />
    </Field>
  );
}

export function PhoneField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  return <TextField prefix="+91" inputMode="tel" autoComplete="tel" {...props} />;
}

/** Echoes the amount as it was understood. The full keyboard stays, for `1.5 lakh` and `10k`. */
export function RupeesField<Values extends FieldValues>({
  hint,
  ...props
}: TextFieldProps<Values>): ReactNode {
  const paise = rupeesInput.safeParse(useWatch({ control: props.control, name: props.name })).data;
  const echo = paise && (
    <Text variant="label" tone="money">
      {formatRupees(paise)}
    </Text>
  );
  return (
    <TextField
      prefix="₹"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      hint={echo ?? hint}
      {...props}
    />
  );
}

/** Takes any town, and suggests the larger cities while typing. */
export function CityField<Values extends FieldValues>(props: TextFieldProps<Values>): ReactNode {
  const language = useLanguage();
  const { field } = useController({ control: props.control, name: props.name });
  const typed = asText(field.value).trim().toLowerCase();
  const matches = (city: string): boolean =>
    [city.toLowerCase(), cityName(city, 'hi')].some((spelling) => spelling.startsWith(typed));
  const suggestions = typed && !knownCity(typed) ? knownCities.filter(matches).slice(0, 3) : [];
  return (
    <Column gap="none">
      <TextField autoCapitalize="words" autoCorrect={false} {...props} />
      <Row gap="sm" wrap>
        {suggestions.map((city) => (
          <Chip
            key={city}
            role="radio"
            label={cityName(city, language)}
            selected={false}
            onPress={() => field.onChange(cityName(city, language))}
          />
        ))}
      </Row>
    </Column>
  );
}
