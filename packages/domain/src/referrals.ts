import { typedInput, type Input } from './inputs/typed';

export const referralStatuses = ['joined', 'qualified', 'rewarded', 'declined'] as const;
export type ReferralStatus = (typeof referralStatuses)[number];

/** No 0, O, 1, I or L, which are misread when a code is passed on by hand. */
export const REFERRAL_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const REFERRAL_CODE_LENGTH = 7;

const CODE = new RegExp(`^[${REFERRAL_ALPHABET}]{${REFERRAL_CODE_LENGTH}}$`);

/** The code, or the whole invitation link. */
export const referralCodeInput: Input<string> = typedInput('referral_code_invalid', (text) => {
  const code = (/\/invite\/(\w+)/.exec(text)?.[1] ?? text).replace(/[ -]/g, '').toUpperCase();
  return CODE.test(code) ? code : undefined;
});

/** A deal below this is cheap enough to have been staged for the reward. */
export const SMALL_DEAL_PAISE = 2000_00;

export const referralFlags = [
  'small_deal',
  'deal_with_referrer',
  'repeated_brand',
  'shared_payout_account',
] as const;
export type ReferralFlag = (typeof referralFlags)[number];
