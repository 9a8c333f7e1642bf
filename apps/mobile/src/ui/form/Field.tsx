import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
  optional?: boolean;
}

export function FieldError({ message, id }: { message?: string; id?: string }): ReactNode {
  if (!message) return null;
  return (
    <Row id={id} role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Column style={{ paddingTop: 3 }}>
        <Icon icon={CircleAlert} size={16} tone="danger" />
      </Column>
      <Text variant="small" tone="danger">
        {message}
      </Text>
    </Row>
  );
}

interface FieldFrameProps {
  label: string;
  optional?: boolean;
  hint?: ReactNode;
  error?: string;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  optional,
  hint,
  error,
  noteId,
  children,
}: FieldFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{label}</Text>
        {optional && (
          <Text variant="small" tone="muted">
            {t('optional')}
          </Text>
        )}
      </Row>
      {children}
      <FieldError id={noteId} message={error} />
      {hint && !error ? (
        <Text id={noteId} variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
