import { Alert, Group, List, Stack, Text, Title } from '@mantine/core';
import { formatPhone, formatRupees, SMALL_DEAL_PAISE } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useTimeAgo, useWords } from '../i18n';
import { Facts } from '../ui/Facts';
import { Decision, type DecisionProps } from './Decision';
import { FlagsBadge, nameOf, type Person } from './parts';

function Who({ person }: { person: Person }): ReactNode {
  return (
    <>
      <Text>{nameOf(person)}</Text>
      {person.name && (
        <Text size="sm" c="dimmed">
          {formatPhone(person.phone)}
        </Text>
      )}
    </>
  );
}

export function ReferralDetail(props: DecisionProps): ReactNode {
  const { referrals } = useWords();
  const { referrer, referee, deal, flags, qualifiedAt } = props.referral;
  const age = useTimeAgo(qualifiedAt);
  const title = referrals.invited(nameOf(referrer), nameOf(referee));
  return (
    <article aria-label={title}>
      <Stack gap="lg" p={{ base: 'md', md: 24 }}>
        <div>
          <Title order={2} mb={4}>
            {title}
          </Title>
          <Group gap="4px 8px">
            <FlagsBadge referral={props.referral} />
            <Text size="sm" c="dimmed">
              {referrals.qualified(age)}
            </Text>
          </Group>
        </div>
        {flags.length > 0 && (
          <Alert role="note" color="attention" title={referrals.flagsTitle}>
            <List size="sm">
              {flags.map((flag) => (
                <List.Item key={flag}>
                  {referrals.flags[flag](formatRupees(SMALL_DEAL_PAISE))}
                </List.Item>
              ))}
            </List>
          </Alert>
        )}
        <Facts
          title={referrals.people}
          facts={[
            [referrals.referrer, <Who person={referrer} />],
            [referrals.referee, <Who person={referee} />],
          ]}
        />
        <Facts
          title={referrals.deal}
          facts={[
            [referrals.campaign, deal.title],
            [referrals.brand, deal.brandName],
            [referrals.creator, deal.creatorName],
            [referrals.amount, formatRupees(deal.amountPaise)],
          ]}
        />
      </Stack>
      <Decision {...props} />
    </article>
  );
}
