import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { OptionList } from '../OptionList';
import type { OptionsFieldProps } from './ChoiceFields';
import { PickerField } from './PickerField';

/** One of many, chosen from a list that can be searched. */
export function SelectField<Values extends FieldValues>({
  control,
  name,
  options,
  ...frame
}: OptionsFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const shown = options.find((option) => option.value === field.value)?.label;
  return (
    <PickerField {...frame} icon={ChevronDown} shown={shown} error={fieldState.error?.message}>
      {(close) => (
        <OptionList
          label={frame.label}
          options={options}
          value={field.value}
          onChange={(value) => {
            field.onChange(value);
            close();
          }}
        />
      )}
    </PickerField>
  );
}
