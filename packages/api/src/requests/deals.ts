import { limits, linkInput, problem, textInput } from '@seedha/domain';
import { z } from 'zod';
import { id, reason, requestKey, version } from './common';

export const draftRequest = z
  .object({
    fileIds: z.array(id).max(limits.draftFiles).default([]),
    links: z.array(linkInput).max(limits.draftLinks).default([]),
    caption: textInput(limits.captionChars).default(''),
    requestKey,
  })
  .refine(
    (draft) => draft.fileIds.length + draft.links.length > 0,
    problem('file_or_link_required', 'fileIds'),
  );

export const changesRequest = z.object({ version, comment: reason });

export const reasonRequest = z.object({ reason });
