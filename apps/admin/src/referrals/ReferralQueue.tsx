import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { useTimeAgo, useWords } from '../i18n';
import { paging } from '../queue/paging';
import { Queue } from '../queue/Queue';
import { FlagsBadge, nameOf, type Referral } from './parts';
import { ReferralDetail } from './ReferralDetail';

function ReferralRow({ referral }: { referral: Referral }): ReactNode {
  const { referrals } = useWords();
  const age = useTimeAgo(referral.qualifiedAt);
  return (
    <div>
      <Text fw={600} lineClamp={2}>
        {referrals.invited(nameOf(referral.referrer), nameOf(referral.referee))}
      </Text>
      <Group gap="0 8px" justify="space-between">
        <Text size="sm" c="dimmed">
          {age}
        </Text>
        <FlagsBadge referral={referral} />
      </Group>
    </div>
  );
}

export function ReferralQueue({ queueId }: { queueId: string }): ReactNode {
  const words = useWords();
  const query = api.useInfiniteQuery('get', '/admin/referrals', {}, paging);
  const rewardPaise = query.data?.pages[0]?.rewardPaise;
  return (
    <Queue
      queueId={queueId}
      query={query}
      wording={words.referrals}
      renderRow={(referral) => <ReferralRow referral={referral} />}
      renderDetail={(referral, onDecided) =>
        rewardPaise !== undefined && (
          <ReferralDetail referral={referral} rewardPaise={rewardPaise} onDecided={onDecided} />
        )
      }
    />
  );
}
