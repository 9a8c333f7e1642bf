import { appPaths, type Schemas } from '@seedha/api';
import { formatPhone } from '@seedha/domain';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api, paged } from '@/api';
import { useDates } from '@/i18n';
import { useBrand, useMe } from '@/session';
import {
  Avatar,
  Card,
  Column,
  EmptyState,
  IconTile,
  itemsOf,
  Money,
  PagedList,
  Row,
  Screen,
  space,
  Text,
} from '@/ui';

interface EntryProps {
  entry: Schemas['Activity'];
  /** By phone. The log names a teammate by number, since an invitation comes before a name. */
  names: Map<string, string | null>;
}

function Entry({ entry, names }: EntryProps): ReactNode {
  const { t } = useTranslation('team');
  const dates = useDates();
  const { by, action, subject, role, amountPaise, targetPath, at } = entry;
  const nameOf = (phone: string): string => names.get(phone) ?? formatPhone(phone);
  const isMine = by.phone === useMe().account.phone;
  const sentence = t(`activity.did.${action}`, {
    who: isMine ? t('activity.you') : t('activity.someone', { name: nameOf(by.phone) }),
    subject: action.startsWith('member_') ? nameOf(subject) : subject,
    role: role ? t(`roles.${role}`) : '',
  });
  return (
    <Card href={targetPath ?? undefined} style={{ paddingVertical: space.md }}>
      <Row>
        {by.name ? <Avatar name={by.name} /> : <IconTile icon={UserRound} tone="muted" />}
        <Column gap="none" grow>
          <Text>{sentence}</Text>
          <Row gap="none" justify="space-between" wrap>
            <Text variant="small" tone="muted">
              {dates.dayAndTime(at)}
            </Text>
            {amountPaise ? <Money variant="label" paise={amountPaise} /> : null}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('team', { keyPrefix: 'activity' });
  const brand = useBrand();
  const params = { path: { brandId: brand.id } };
  const log = api.useInfiniteQuery('get', '/brands/{brandId}/activity', { params }, paged);
  const names = new Map(itemsOf(log).map(({ by }) => [by.phone, by.name]));
  return (
    <Screen title={t('title')} subtitle={brand.name} back={appPaths.profile} scroll={false}>
      <PagedList
        query={log}
        gap={space.sm}
        empty={<EmptyState icon={ScrollText} title={t('none')} message={t('noneMessage')} />}
        renderItem={(entry) => <Entry entry={entry} names={names} />}
      />
    </Screen>
  );
}
