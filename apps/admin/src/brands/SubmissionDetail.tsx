import { Alert, Anchor, Group, Stack, Text, Title } from '@mantine/core';
import { categoryNames, formatPhone, states } from '@seedha/domain';
import type { ReactNode } from 'react';
import { useLanguage, useTimeAgo, useWords } from '../i18n';
import { Facts } from '../ui/Facts';
import { Icon } from '../ui/Icon';
import { Changes } from './Changes';
import { Decision, type DecisionProps } from './Decision';
import { BrandLogo, Gstin, KindBadge } from './parts';

function Website({ address }: { address: string }): ReactNode {
  const { brands } = useWords();
  return (
    <Anchor
      href={address}
      target="_blank"
      rel="noreferrer"
      underline="always"
      title={brands.opensInNewTab}
    >
      {address.replace(/^https:\/\/|\/$/g, '')} <Icon name="external" size={14} />
    </Anchor>
  );
}

export function SubmissionDetail({ submission, onDecided }: DecisionProps): ReactNode {
  const { brands } = useWords();
  const [language] = useLanguage();
  const age = useTimeAgo(submission.submittedAt);
  const { submitted, approved, organisation, lastRejectReason } = submission;

  return (
    <article aria-label={submitted.name}>
      <Stack gap="lg" p={{ base: 'md', md: 24 }}>
        <Group wrap="nowrap" align="start">
          <BrandLogo brand={submitted} size={80} />
          <div>
            <Title order={2} mb={4}>
              {submitted.name}
            </Title>
            <Group gap="4px 8px">
              <KindBadge submission={submission} />
              <Text size="sm" c="dimmed">
                {brands.sent(age)}
              </Text>
            </Group>
          </div>
        </Group>
        {lastRejectReason && (
          <Alert role="note" color="attention" title={brands.lastRejection}>
            {lastRejectReason}
          </Alert>
        )}
        {approved && <Changes approved={approved} submitted={submitted} />}
        <Facts
          title={brands.details}
          facts={[
            [brands.website, <Website address={submission.website} />],
            [brands.category, categoryNames[submission.category][language]],
            [brands.gstin, <Gstin gstin={submitted.gstin} />],
          ]}
        />
        <Facts
          title={brands.organisation}
          facts={[
            [brands.legalName, organisation.legalName],
            [brands.organisationType, brands.organisationTypes[organisation.type]],
            [brands.address, organisation.address],
            [brands.state, states[organisation.state][language]],
            [brands.ownerPhone, formatPhone(organisation.ownerPhone)],
          ]}
        />
      </Stack>
      <Decision submission={submission} onDecided={onDecided} />
    </article>
  );
}
