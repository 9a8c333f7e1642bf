import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Icon, type IconType } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useInputFrame } from './Input';

interface PickerFieldProps {
  label: string;
  hint?: string;
  optional?: boolean;
  error?: string;
  icon: IconType;
  /** The current choice, in words. */
  shown: string | undefined;
  children: (close: () => void) => ReactNode;
}

/** Looks like a text box, and opens a sheet to choose in. */
export function PickerField({ icon, shown, children, ...frame }: PickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const open = (): void => {
    Keyboard.dismiss();
    setIsOpen(true);
  };
  return (
    <Field {...frame}>
      <Touchable
        aria-label={`${frame.label}, ${shown ?? t('choose')}`}
        aria-expanded={isOpen}
        onPress={open}
        style={useInputFrame(Boolean(frame.error))}
      >
        <Text tone={shown ? 'ink' : 'muted'} style={{ flex: 1 }}>
          {shown ?? t('choose')}
        </Text>
        <Icon icon={icon} tone="muted" />
      </Touchable>
      <Sheet visible={isOpen} title={frame.label} onClose={close}>
        {children(close)}
      </Sheet>
    </Field>
  );
}
