import { DAY_MS } from '@seedha/domain';
import { beforeAll, expect, test } from 'vitest';
import { dataOf } from '../src/sample/person';
import { useServer } from './support/server';

const world = useServer();
let brand, creator;

const bestFirst = [
  ['Her category and city', { city: 'Jaipur', language: 'hi' }, ['category', 'city', 'language']],
  ['Her category, newer', {}, ['category']],
  ['Her category, older', {}, ['category']],
  ['Her city', { category: 'tech', city: 'जयपुर' }, ['city']],
  ['Her category, in English', { language: 'en' }, ['category']],
  ['Anywhere', { category: 'tech' }, []],
  ['Elsewhere', { category: 'tech', city: 'Pune' }, []],
  ['Too few followers', { city: 'Jaipur', minFollowers: '1 lakh' }, ['category', 'city']],
];

beforeAll(async () => {
  brand = await world.actors.brand({ name: 'Rangrez' });
  creator = await world.actors.creator({ city: 'Jaipur', categories: ['food'], languages: ['hi'] });
  for (const place of [0, 2, 1, 3, 4, 5, 6, 7])
    await world.actors.campaign(brand, { title: bestFirst[place][0], ...bestFirst[place][1] });
});

const feed = (query) => dataOf(creator.api.GET('/campaigns', { params: { query } }));
const titlesOf = async (query) => (await feed(query)).items.map((card) => card.title);

test.each([1, 3, 100])(
  'the feed ranks by eligibility, category, city and language, in pages of %i',
  async (limit) => {
    const cards = [];
    let cursor;
    do {
      const page = await feed({ limit, cursor });
      cards.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect(cards.map((card) => [card.title, card.fit])).toEqual(
      bestFirst.map(([title, , fit]) => [title, fit]),
    );
  },
);

test('recommendations are the top of the feed, less what she has applied to', async () => {
  await world.actors.apply(creator, (await feed()).items[0].id);
  const { recommended } = await dataOf(creator.api.GET('/me/dashboard'));
  expect(recommended.map((card) => card.title)).toEqual(
    bestFirst.slice(1, 5).map(([title]) => title),
  );
});

test('words are found in Hindi and English, however they are inflected', async () => {
  const title = 'बनारसी साड़ियाँ';
  await world.actors.campaign(brand, {
    title,
    brief: 'Drape a Silk saree for the फ़ेस्टिवल.',
    category: 'fashion',
    city: 'Varanasi',
  });
  for (const q of ['साड़ी', 'साडियों', 'फेस्टिवल', 'SILK sarees', 'फैशन', 'वाराणसी', 'rangrez बनारस'])
    expect(await titlesOf({ q }), q).toEqual([title]);
  expect(await titlesOf({ q: 'silk', category: 'food' })).toEqual([]);
  expect(await titlesOf({ q: "silk' | !x" })).toEqual([]);
});

test('a renamed brand is found by its new name once that is approved', async () => {
  const params = { path: { brandId: brand.brandId } };
  await brand.api.PUT('/brands/{brandId}', {
    params,
    body: { name: 'Neelgar', website: 'neelgar.example', category: 'fashion' },
  });
  expect(await titlesOf({ q: 'neelgar' })).toEqual([]);
  await world.actors.review(brand.brandId);
  expect(await titlesOf({ q: 'neelgar' })).toEqual(await titlesOf({}));
});

test('a lapsed campaign returns to the feed when its deadline is extended', async () => {
  const campaignId = (await feed()).items[0].id;
  world.moveClockBy(20 * DAY_MS);
  await world.sweep('campaigns.sweep');
  expect(await titlesOf({})).toEqual([]);
  await brand.api.PUT('/campaigns/{campaignId}', {
    params: { path: { campaignId } },
    body: world.actors.campaignFields({ title: 'Extended' }),
  });
  expect(await titlesOf({})).toEqual(['Extended']);
});
