import { Button, Group, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { lookUpRequest } from '@seedha/api';
import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { validateWith } from '../i18n/problems';
import { Icon } from '../ui/Icon';
import { lookUpAddress } from './address';

interface LookUpFieldProps {
  text: string;
  /** The same text leaves the address as it is, so nothing else would ask again. */
  onRepeat?: () => void;
}

export function LookUpField({ text, onRepeat }: LookUpFieldProps): ReactNode {
  const words = useWords();
  const form = useForm({ initialValues: { text }, validate: validateWith(lookUpRequest, words) });
  const find = form.onSubmit((values) => {
    if (values.text.trim() === text) onRepeat?.();
    else window.location.assign(lookUpAddress(values.text.trim()));
  });

  return (
    <form role="search" noValidate onSubmit={find}>
      <TextInput
        type="search"
        maw={640}
        autoComplete="off"
        label={words.lookUp.field}
        leftSection={<Icon name="search" />}
        leftSectionPointerEvents="none"
        inputContainer={(input) => (
          <Group gap="xs" wrap="nowrap" align="start">
            <div style={{ flex: 1 }}>{input}</div>
            <Button type="submit">{words.lookUp.find}</Button>
          </Group>
        )}
        {...form.getInputProps('text')}
      />
    </form>
  );
}
