import { categories, cityInput, languages, limits, orBlank, textInput } from '@seedha/domain';
import { z } from 'zod';
import { name, setOf } from './common';

export const creatorProfileRequest = z.object({
  name,
  city: cityInput,
  languages: setOf(languages, languages.length),
  categories: setOf(categories, limits.creatorCategories),
  bio: orBlank(textInput(limits.bioChars)),
});

/** Where a hosted page sends the person afterwards: our web address, or the app's own scheme. */
export const returnTo = z.enum(['web', 'app']).default('web');
