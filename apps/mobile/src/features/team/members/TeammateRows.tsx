import { formatPhone, grantableRoles } from '@seedha/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Card,
  Column,
  DataTable,
  Icon,
  IconButton,
  IconTile,
  Row,
  Text,
  type PagedQuery,
  type TableColumn,
} from '@/ui';
import { nameBrands, useOwnBrands } from '../brands';
import { brandsIn, grantsOf, nameOf, type Teammate } from './grants';

export type TeammateRow = Teammate & { id: string };

interface TeammateProps {
  teammate: Teammate;
}

function Person({ teammate }: TeammateProps): ReactNode {
  const { name, phone } = teammate;
  return (
    <Row style={{ flexShrink: 1, maxWidth: '100%' }}>
      {name ? <Avatar name={name} /> : <IconTile icon={Clock} tone="muted" />}
      <Column gap="none" style={{ flexShrink: 1 }}>
        <Text variant="strong">{nameOf(teammate)}</Text>
        {name ? (
          <Text variant="small" tone="muted">
            {formatPhone(phone)}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

function Status({ teammate: { grants } }: TeammateProps): ReactNode {
  const { t } = useTranslation('team');
  const invited = grants.filter(({ status }) => status === 'invited').length;
  if (invited === 0) return <Badge label={t('status.active')} tone="money" />;
  return (
    <Badge
      label={t(invited < grants.length ? 'status.partly' : 'status.invited')}
      tone="attention"
    />
  );
}

/** A line for each role that the person holds. */
function Access({ teammate }: TeammateProps): ReactNode {
  const { t } = useTranslation('team');
  const brands = useOwnBrands();
  return (
    <Column gap="none" style={{ maxWidth: '100%' }}>
      {grantableRoles.map((role) => {
        const grants = grantsOf(teammate).filter((grant) => grant.role === role);
        if (grants.length === 0) return null;
        return (
          <Text key={role} variant="small">
            {t('roleOn', {
              role: t(`roles.${role}`),
              brands: nameBrands(brandsIn(brands, grants)),
            })}
          </Text>
        );
      })}
    </Column>
  );
}

export function TeammateCard({
  teammate,
  onPress,
}: TeammateProps & { onPress: () => void }): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row justify="space-between" wrap>
        <Person teammate={teammate} />
        <Status teammate={teammate} />
      </Row>
      <Row>
        <Column grow>
          <Access teammate={teammate} />
        </Column>
        <Icon icon={ChevronRight} tone="muted" />
      </Row>
    </Card>
  );
}

interface TeammateTableProps {
  query: PagedQuery<TeammateRow>;
  empty: ReactNode;
  onOpen: (teammate: Teammate) => void;
}

export function TeammateTable({ onOpen, ...table }: TeammateTableProps): ReactNode {
  const { t } = useTranslation('team');
  const columns: TableColumn<TeammateRow>[] = [
    { title: t('columns.person'), flex: 2, render: (row) => <Person teammate={row} /> },
    { title: t('columns.access'), flex: 3, render: (row) => <Access teammate={row} /> },
    { title: t('columns.status'), flex: 1.3, render: (row) => <Status teammate={row} /> },
    {
      title: t('columns.actions'),
      width: 56,
      align: 'right',
      render: (row) => (
        <IconButton
          icon={Pencil}
          label={t('change', { name: nameOf(row) })}
          onPress={() => onOpen(row)}
        />
      ),
    },
  ];
  return <DataTable label={t('title')} {...table} columns={columns} onRowPress={onOpen} />;
}
