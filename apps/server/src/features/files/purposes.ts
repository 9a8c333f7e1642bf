import { limits } from '@seedha/domain';
import type { Row } from '../../platform';

export type Purpose = Row<'files'>['purpose'];

export interface PurposeRules {
  isPublic: boolean;
  /** Set if users may upload it. */
  maxUploadBytes?: number;
  allowsVideo?: boolean;
  /** Images are shrunk to fit this and kept as WebP. Without it they keep their size and format, and get a preview. */
  maxSide?: number;
}

export const purposes: Record<Purpose, PurposeRules> = {
  logo: { isPublic: true, maxUploadBytes: limits.logoBytes, maxSide: 256 },
  avatar: { isPublic: true, maxSide: 192 },
  draft: { isPublic: false, maxUploadBytes: limits.draftFileBytes, allowsVideo: true },
  chat: { isPublic: false, maxUploadBytes: limits.chatImageBytes },
  invoice: { isPublic: false },
};

export const uploadPurposes = (Object.keys(purposes) as Purpose[]).filter(
  (purpose) => purposes[purpose].maxUploadBytes,
);
