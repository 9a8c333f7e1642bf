import { limits } from '@seedha/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { get, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, FieldError, IconButton, Input, Row } from '@/ui';
import type { EditorValues } from './values';

export function DeliverablesField({ control }: { control: Control<EditorValues> }): ReactNode {
  const { t } = useTranslation(['brandCampaigns', 'campaigns']);
  const {
    field: { value: lines, onChange, ref },
    fieldState: { error },
  } = useController({ control, name: 'deliverables' });
  const [addedAt, setAddedAt] = useState<number>();
  const add = (): void => {
    setAddedAt(lines.length);
    onChange([...lines, '']);
  };
  return (
    <Field label={t('campaigns:deliverables')} error={error?.message}>
      <Column gap="sm">
        {lines.map((line, index) => {
          const number = index + 1;
          const lineError: string | undefined = get(error, `${index}.message`);
          return (
            <Column key={index} gap="xs">
              <Row gap="xs">
                <Column grow>
                  <Input
                    ref={index === 0 ? ref : undefined}
                    label={t('editor.deliverable', { number })}
                    placeholder={t('editor.deliverableExample')}
                    autoFocus={index === addedAt}
                    invalid={Boolean(lineError ?? error?.message)}
                    value={line}
                    onChangeText={(typed) =>
                      onChange(lines.map((other, at) => (at === index ? typed : other)))
                    }
                  />
                </Column>
                {lines.length > 1 && (
                  <IconButton
                    icon={X}
                    label={t('editor.removeDeliverable', { number })}
                    onPress={() => onChange(lines.filter((_, at) => at !== index))}
                  />
                )}
              </Row>
              <FieldError message={lineError} />
            </Column>
          );
        })}
        {lines.length < limits.deliverables && (
          <Button
            variant="outline"
            icon={Plus}
            label={t('editor.addDeliverable')}
            onPress={add}
            style={{ alignSelf: 'flex-start' }}
          />
        )}
      </Column>
    </Field>
  );
}
