import type { ApiPaths } from '@seedha/api';
import type { BrandPerson } from '../actors';
import type { BrandKey } from '../cast/brands';
import { dataOf } from '../person';
import type { Chapter } from '../story';

interface SampleShortlist {
  brand: BrandKey;
  name: string;
  /** The search whose first results are starred. */
  query: ApiPaths['/brands/{brandId}/creators']['get']['parameters']['query'];
  /** For the first few of them. */
  notes: string[];
}

const LIST_SIZE = 5;

const shortlists: SampleShortlist[] = [
  {
    brand: 'chaichowk',
    name: 'Monsoon chai reels',
    query: { category: 'food', minFollowers: '20k', maxFollowers: '3 lakh' },
    notes: [
      'Lovely kitchen light. Ask about a three-reel series.',
      'Quoted ₹15,000 last time. Replies within a day.',
      'Busy until the end of the month.',
    ],
  },
  {
    brand: 'chaichowk',
    name: 'Hindi micro creators',
    query: { language: 'hi', maxFollowers: '20k', sort: 'engagement' },
    notes: ['Small following, but the comments are real conversations.', 'Open to barter.'],
  },
  {
    brand: 'neeldhaaga',
    name: 'Festive collection',
    query: { category: 'fashion', minFollowers: '10k' },
    notes: ['The client’s first choice. Get sizes before shipping.', 'Styles handloom well.'],
  },
  {
    brand: 'neeldhaaga',
    name: 'Bengaluru store opening',
    query: { city: 'Bengaluru', sort: 'engagement' },
    notes: ['Can come on a weekday evening.'],
  },
  {
    brand: 'kesarkumud',
    name: 'शादी का सीज़न',
    query: { category: 'beauty', language: 'hi' },
    notes: ['बिना फ़िल्टर के रिव्यू। पहले सैंपल भेजना है।', 'दो हफ़्ते पहले बताना होगा।'],
  },
  {
    brand: 'teelatrails',
    name: 'Summer treks',
    query: { category: 'travel', sort: 'engagement' },
    notes: ['Has shot above the snow line before. Needs travel covered.'],
  },
];

async function keep(
  { api, brandId }: BrandPerson,
  { name, query, notes }: SampleShortlist,
): Promise<void> {
  const path = { brandId };
  const list = await dataOf(
    api.POST('/brands/{brandId}/shortlists', { params: { path }, body: { name } }),
  );
  const { items } = await dataOf(
    api.GET('/brands/{brandId}/creators', {
      params: { path, query: { ...query, limit: LIST_SIZE } },
    }),
  );
  // A list shows the last added first.
  for (const [index, { id: creatorId }] of [...items.entries()].reverse()) {
    await api.PUT('/shortlists/{shortlistId}/creators/{creatorId}', {
      params: { path: { shortlistId: list.id, creatorId } },
    });
    const note = notes[index];
    if (note)
      await api.PUT('/brands/{brandId}/creators/{creatorId}/note', {
        params: { path: { brandId, creatorId } },
        body: { note },
      });
  }
}

export const brandsShortlist: Chapter = ({ timeline, brands }) => {
  for (const [index, shortlist] of shortlists.entries())
    timeline.at(12 - index, () => keep(brands.of(shortlist.brand), shortlist));
};
