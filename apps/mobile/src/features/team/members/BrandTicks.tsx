import { grantableRoles } from '@seedha/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { Checkbox, ChipGroup, Column, Row, Text } from '@/ui';
import { matching, useOwnBrands } from '../brands';
import { BrandSearch } from '../BrandSearch';
import { brandIdsOf, merged, without, type Grant, type GrantableRole } from './grants';

const mostShown = 30;

interface BrandTicksProps {
  grants: Grant[];
  /** What a brand gets when it is ticked. */
  newRole: GrantableRole;
  onChange: (grants: Grant[]) => void;
}

export function BrandTicks({ grants, newRole, onChange }: BrandTicksProps): ReactNode {
  const { t } = useTranslation(['team', 'common']);
  const brands = useOwnBrands();
  const [search, setSearch] = useState('');
  // Those ticked at the start come first. Later ticks must not move a row from under the finger.
  const [leading] = useState(() => new Set(brandIdsOf(grants)));
  const found = matching(brands, search).sort(
    (a, b) => Number(leading.has(b.id)) - Number(leading.has(a.id)),
  );
  const roles = new Map(grants.map(({ brandId, role }) => [brandId, role]));
  const roleOptions = grantableRoles.map((role) => ({ value: role, label: t(`roles.${role}`) }));

  const tick = (ids: string[], isTicked: boolean): void => {
    const added = ids.map((brandId) => ({ brandId, role: newRole }));
    onChange(isTicked ? merged(added, grants) : without(grants, ids));
  };
  const foundIds = found.map(({ id }) => id);

  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label">{t('form.brands')}</Text>
        <Text variant="small" tone="muted" aria-live="polite">
          {t('form.ticked', { ticked: grants.length, total: brands.length })}
        </Text>
      </Row>
      <BrandSearch among={brands.length} value={search} onChange={setSearch} />
      {found.length > 1 && (
        <Checkbox
          label={t(search.trim() ? 'form.tickFound' : 'common:selectAll')}
          checked={foundIds.every((id) => roles.has(id))}
          onChange={(isTicked) => tick(foundIds, isTicked)}
        />
      )}
      {found.slice(0, mostShown).map(({ id, name }) => (
        <Column key={id} gap="none">
          <Divider />
          <Checkbox
            label={name}
            checked={roles.has(id)}
            onChange={(isTicked) => tick([id], isTicked)}
          />
          {roles.has(id) && (
            <ChipGroup
              label={t('form.roleAt', { brand: name })}
              options={roleOptions}
              value={roles.get(id)}
              onChange={(role) => onChange(merged(grants, [{ brandId: id, role }]))}
            />
          )}
        </Column>
      ))}
      {found.length === 0 && <Text tone="muted">{t('common:noMatches')}</Text>}
      {found.length > mostShown && <Text tone="muted">{t('common:searchForMore')}</Text>}
    </Column>
  );
}
