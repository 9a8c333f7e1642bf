import { appPaths } from '@seedha/api';
import { formatRupees, isBarter } from '@seedha/domain';
import { defineNotice } from '../notifications';

export interface DealFacts {
  dealId: string;
  campaign: string;
  brand: string;
  creator: string;
  amountPaise: number;
}

const aboutDeal = {
  topic: 'deal',
  targetPath: ({ dealId }: DealFacts): string => appPaths.deal(dealId),
} as const;
const summary = (deal: DealFacts): string =>
  isBarter(deal) ? deal.campaign : `${formatRupees(deal.amountPaise)} · ${deal.campaign}`;

export const dealStarted = defineNotice<DealFacts>({
  kind: 'deal_started',
  ...aboutDeal,
  en: (deal) => ({ title: `${deal.brand} accepted you`, body: summary(deal) }),
  hi: (deal) => ({ title: `${deal.brand} ने आपको चुन लिया`, body: summary(deal) }),
});

export const draftSubmitted = defineNotice<DealFacts>({
  kind: 'draft_submitted',
  ...aboutDeal,
  en: ({ creator, campaign }) => ({ title: `${creator} sent a draft`, body: campaign }),
  hi: ({ creator, campaign }) => ({ title: `${creator} ने ड्राफ़्ट भेजा`, body: campaign }),
});

export const changesRequested = defineNotice<DealFacts & { note: string }>({
  kind: 'changes_requested',
  ...aboutDeal,
  en: ({ brand, note }) => ({ title: `${brand} asked for changes`, body: note }),
  hi: ({ brand, note }) => ({ title: `${brand} ने बदलाव माँगे हैं`, body: note }),
});

export const draftApproved = defineNotice<DealFacts>({
  kind: 'draft_approved',
  ...aboutDeal,
  en: (deal) => ({ title: `${deal.brand} approved your draft`, body: summary(deal) }),
  hi: (deal) => ({ title: `${deal.brand} ने आपका ड्राफ़्ट मंज़ूर किया`, body: summary(deal) }),
});

export const dealCancelled = defineNotice<DealFacts & { by: string; note: string }>({
  kind: 'deal_cancelled',
  ...aboutDeal,
  en: ({ by, note }) => ({ title: `${by} cancelled the deal`, body: note }),
  hi: ({ by, note }) => ({ title: `${by} ने डील रद्द कर दी`, body: note }),
});
