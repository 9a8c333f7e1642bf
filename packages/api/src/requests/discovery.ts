import {
  categories,
  cityInput,
  typedCountInput,
  languages,
  limits,
  lineInput,
  orBlank,
  percentInput,
  textInput,
} from '@seedha/domain';
import { z } from 'zod';
import { optionalNote } from './common';

export const searchText = textInput(limits.nameChars);
const followers = orBlank(typedCountInput(0, limits.followers));

export const creatorFilters = z.object({
  q: searchText.optional().describe('The beginnings of words in the name or handle.'),
  category: z.enum(categories).optional(),
  city: orBlank(cityInput),
  language: z.enum(languages).optional(),
  minFollowers: followers.describe('As typed: "10000", "10k".'),
  maxFollowers: followers,
  minEngagement: orBlank(percentInput),
  sort: z.enum(['followers', 'engagement']).default('followers'),
});

export const shortlistRequest = z.object({ name: lineInput(limits.nameChars) });

export const creatorNoteRequest = z.object({ note: optionalNote });
