import { languages, type Language } from '@seedha/domain';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/api';
import { languageNames } from '@/i18n';
import { preferences, setPreferences } from '@/lib/preferences';
import { useStore } from '@/lib/store';
import { Card, ChipGroup, Field, Section } from '@/ui';

const themes = [
  { value: 'system', icon: SunMoon },
  { value: 'light', icon: Sun },
  { value: 'dark', icon: Moon },
] as const;

export function Settings(): ReactNode {
  const { t } = useTranslation('account');
  const { language, theme } = useStore(preferences);
  const updateAccount = api.useMutation('patch', '/me');
  const chooseLanguage = (chosen: Language): void => {
    setPreferences({ language: chosen });
    // The server words notifications in the account's language.
    updateAccount.mutate({ body: { language: chosen } });
  };
  return (
    <Section title={t('profile.settings')}>
      <Card>
        <Field label={t('profile.language')}>
          <ChipGroup
            label={t('profile.language')}
            options={languages.map((value) => ({ value, label: languageNames[value] }))}
            value={language}
            onChange={chooseLanguage}
          />
        </Field>
        <Field label={t('profile.theme')}>
          <ChipGroup
            label={t('profile.theme')}
            options={themes.map((option) => ({
              ...option,
              label: t(`profile.themes.${option.value}`),
            }))}
            value={theme}
            onChange={(chosen) => setPreferences({ theme: chosen })}
          />
        </Field>
      </Card>
    </Section>
  );
}
