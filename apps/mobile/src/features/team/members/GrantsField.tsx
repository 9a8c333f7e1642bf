import { grantableRoles } from '@seedha/domain';
import Eye from 'lucide-react-native/icons/eye';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, OptionList } from '@/ui';
import { useOwnBrands } from '../brands';
import { BrandTicks } from './BrandTicks';
import type { GrantableRole, TeammateValues } from './grants';

const icons = { manager: Megaphone, viewer: Eye, finance: ReceiptText };

/** One role for all the brands, and then, where there are several, which brands and the exceptions. */
export function GrantsField({ control }: { control: Control<TeammateValues> }): ReactNode {
  const { t } = useTranslation('team');
  const { value: grants, onChange } = useController({ control, name: 'grants' }).field;
  const hasSeveral = useOwnBrands().length > 1;
  const [lastChosen, setLastChosen] = useState<GrantableRole>(grants[0]?.role ?? 'manager');
  const [firstRole = lastChosen, otherRole] = new Set(grants.map(({ role }) => role));
  const sharedRole = otherRole ? undefined : firstRole;

  const giveAll = (role: GrantableRole): void => {
    setLastChosen(role);
    onChange(grants.map(({ brandId }) => ({ brandId, role })));
  };

  return (
    <>
      <Field label={t('form.role')} hint={hasSeveral && t('form.roleHint')}>
        <OptionList
          label={t('form.role')}
          value={sharedRole}
          onChange={giveAll}
          options={grantableRoles.map((role) => ({
            value: role,
            label: t(`roles.${role}`),
            description: t(`roleHints.${role}`),
            icon: icons[role],
          }))}
        />
      </Field>
      {hasSeveral && (
        <BrandTicks grants={grants} newRole={sharedRole ?? lastChosen} onChange={onChange} />
      )}
    </>
  );
}
