import { limits } from '@seedha/domain';
import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, IconButton, Input, Row, type RequestForm } from '@/ui';
import type { DraftValues } from './useDraftForm';

export function LinksField({ form }: { form: RequestForm<DraftValues> }): ReactNode {
  const { t } = useTranslation('deals');
  const { field, formState } = useController({ control: form.control, name: 'links' });
  const [added, setAdded] = useState<number>();
  const links = field.value ?? [];

  // A fault is named when sending, and not while a link is half typed.
  const setLinks = (next: string[]): void => {
    form.setValue('links', next);
    form.clearErrors(['links', 'fileIds']);
  };
  const add = (): void => {
    setAdded(links.length);
    setLinks([...links, '']);
  };

  return (
    <Column>
      {links.map((link, index) => {
        const number = index + 1;
        const error = formState.errors.links?.[index]?.message;
        return (
          <Field
            key={index}
            label={t('compose.link', { number })}
            hint={number === links.length && t('compose.linkHint')}
            error={error}
          >
            <Row gap="xs">
              <Column grow>
                <Input
                  label={t('compose.link', { number })}
                  value={link}
                  invalid={Boolean(error)}
                  onChangeText={(typed) =>
                    setLinks(links.map((old, at) => (at === index ? typed : old)))
                  }
                  placeholder="drive.google.com/…"
                  inputMode="url"
                  autoCapitalize="none"
                  autoCorrect={false}
                  autoFocus={index === added}
                />
              </Column>
              <IconButton
                icon={X}
                label={t('compose.removeLink', { number })}
                onPress={() => setLinks(links.filter((_, at) => at !== index))}
              />
            </Row>
          </Field>
        );
      })}
      {links.length < limits.draftLinks && (
        <Button variant="outline" icon={Link} label={t('compose.addLink')} onPress={add} />
      )}
    </Column>
  );
}
