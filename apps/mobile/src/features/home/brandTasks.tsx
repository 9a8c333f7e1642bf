import { appPaths, type Schemas } from '@seedha/api';
import { formatRupees, type BrandAction } from '@seedha/domain';
import type { TFunction } from 'i18next';
import Images from 'lucide-react-native/icons/images';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UsersRound from 'lucide-react-native/icons/users-round';
import { Avatar, IconTile } from '@/ui';
import { taskIconSize, type Task } from './Tasks';

type Dashboard = Schemas['BrandDashboard'];

export const draftsPath = `${appPaths.brandDeals}?stage=submitted`;
export const unpaidPath = `${appPaths.billing}?tab=unpaid`;

function drafts(t: TFunction<'home'>, { draftsToReview, draftsToReviewCount }: Dashboard): Task[] {
  const shown = draftsToReview.map(({ id, creator, campaign }) => ({
    key: id,
    leading: <Avatar name={creator.name} url={creator.avatarUrl} size={taskIconSize} />,
    title: t('brand.reviewDraft', { name: creator.name }),
    about: campaign.title,
    href: appPaths.deal(id),
  }));
  const count = draftsToReviewCount - shown.length;
  const rest = {
    key: 'drafts',
    leading: <IconTile icon={Images} size={taskIconSize} />,
    title: t('brand.moreDrafts', { count }),
    about: t('brand.moreDraftsAbout'),
    href: draftsPath,
  };
  return count > 0 ? [...shown, rest] : shown;
}

/** One line for all of them, since Billing can pay them together. */
function bills(t: TFunction<'home'>, home: Dashboard): Task[] {
  const { unpaidInvoices, unpaidCount: count, unpaidPaise } = home;
  const [first] = unpaidInvoices;
  if (!first) return [];
  const pay = {
    key: 'invoices',
    leading: <IconTile icon={ReceiptText} tone="attention" size={taskIconSize} />,
    title: t('brand.pay', { amount: formatRupees(unpaidPaise), count }),
  };
  return count === 1
    ? [
        {
          ...pay,
          about: `${first.creatorName} · ${first.campaignTitle}`,
          href: appPaths.deal(first.dealId),
        },
      ]
    : [{ ...pay, about: t('brand.payAbout'), href: unpaidPath }];
}

function applicants(t: TFunction<'home'>, { activeCampaigns }: Dashboard): Task[] {
  return activeCampaigns
    .filter((campaign) => campaign.applicantsWaiting > 0 && campaign.slotsTaken < campaign.slots)
    .map(({ id, title, applicantsWaiting: count }) => ({
      key: id,
      leading: <IconTile icon={UsersRound} size={taskIconSize} />,
      title: t('brand.answerApplicants', { count }),
      about: title,
      href: appPaths.applicants(id),
    }));
}

/** Only what this person's role lets them do. */
export function brandTasks(t: TFunction<'home'>, home: Dashboard, can: BrandAction[]): Task[] {
  const managesDeals = can.includes('manageDeals');
  return [
    ...(can.includes('pay') ? bills(t, home) : []),
    ...(managesDeals ? [...drafts(t, home), ...applicants(t, home)] : []),
  ];
}
