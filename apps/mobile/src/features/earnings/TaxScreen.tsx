import { appPaths, taxDetailsRequest, type Schemas } from '@seedha/api';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, client, useIsOnline } from '@/api';
import {
  Button,
  Column,
  Point,
  QueryState,
  Screen,
  Section,
  showToast,
  Text,
  TextField,
  useRequestForm,
} from '@/ui';
import { YearlyStatements } from './YearlyStatements';

function TaxForm({ saved }: { saved: Schemas['TaxRecord'] }): ReactNode {
  const { t } = useTranslation(['earnings', 'common']);
  const isOnline = useIsOnline();
  const { control, submit, isSending } = useRequestForm({
    schema: taxDetailsRequest,
    defaultValues: {
      legalName: saved.legalName ?? '',
      pan: saved.pan ?? '',
      gstin: saved.gstin ?? '',
    },
    send: (body) => client.PUT('/me/tax', { body }),
    onSuccess: () => showToast(t('tax.saved')),
    keepAs: 'taxDetails',
  });
  const code = {
    control,
    optional: true,
    autoCorrect: false,
    autoComplete: 'off',
    autoCapitalize: 'characters',
  } as const;
  return (
    <Section title={t('tax.details')}>
      <Text tone="muted">{t('tax.why')}</Text>
      <Column gap="lg">
        <TextField
          control={control}
          optional
          name="legalName"
          label={t('tax.legalName')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField {...code} name="pan" label={t('tax.pan')} hint={t('tax.panHint')} />
        <TextField
          {...code}
          name="gstin"
          label={t('tax.gstin')}
          hint={t('tax.gstinHint')}
          onSubmitEditing={submit}
        />
        <Point icon={Lock}>{t('tax.private')}</Point>
        <Button
          label={t('tax.save')}
          loading={isSending}
          disabledReason={isOnline ? null : t('common:needsConnection')}
          onPress={submit}
        />
      </Column>
    </Section>
  );
}

export function TaxScreen(): ReactNode {
  const { t } = useTranslation('earnings');
  const record = api.useQuery('get', '/me/tax');
  return (
    <Screen back={appPaths.earnings} width="form" title={t('tax.title')}>
      <QueryState query={record}>
        {(saved) => (
          <Column gap="xl">
            <YearlyStatements years={saved.years} />
            <TaxForm saved={saved} />
          </Column>
        )}
      </QueryState>
    </Screen>
  );
}
