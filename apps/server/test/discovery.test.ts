import { categories, categoryMask, searchWords } from '@seedha/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { beforeAll, describe, expect, test } from 'vitest';
import { nameWordsOf } from '../src/features/creators/name-words';
import { newId } from '../src/platform';
import { dataOf } from '../src/sample/person';
import { useServer } from './support/server';

const world = useServer();
let brand, path;

beforeAll(async () => {
  brand = await world.actors.brand();
  path = { brandId: brand.brandId };
});

const search = (query, as = brand) =>
  dataOf(as.api.GET('/brands/{brandId}/creators', { params: { path, query } }));
const idsOf = async (query) => (await search(query)).items.map((creator) => creator.id);

describe('search', () => {
  test('Bangalore, Bengaluru and बेंगलुरु find the same verified people', async () => {
    const local = await world.actors.creator({ city: 'Bangalore' });
    await world.actors.creator({ city: 'Bengaluru', instagram: null });
    for (const city of ['Bangalore', 'bengaluru', 'बेंगलुरु'])
      expect(await idsOf({ city })).toEqual([local.id]);
  });

  test('a name or handle is found by the beginning of any of its words', async () => {
    const { id } = await world.actors.creator({
      name: 'ज़ोया Qureshi',
      instagram: { username: 'zoya.eats_out' },
    });
    for (const q of [
      'जोया',
      'QUR',
      '@zoya.eats_out',
      'zoyaeats',
      'qureshi eats',
      'https://instagram.com/zoya.eats_out?igsh=1',
    ]) {
      expect(await idsOf({ q }), q).toEqual([id]);
    }
    expect(await idsOf({ q: "zoya' | x:* & !(" })).toEqual([]);
  });

  test('agrees with a plain filter over random creators, across pages', async () => {
    const followers = fc.oneof(
      fc.constantFrom(0, 999, 1000, 10_000, 1_000_000),
      fc.nat(30_000),
      fc.nat(3_000_000),
    );
    const engagement = fc.oneof(
      fc.constantFrom(0, 1, 5, 25),
      fc.nat(3000).map((hundredths) => hundredths / 100),
    );
    const city = fc.constantFrom('Pune', 'Indore', 'Ziro');
    const names = ['Anita Rao', 'Anil Sharma', 'अनिल शर्मा', 'Priya Sharan'];
    const creators = fc
      .sample(
        fc.record({
          name: fc.constantFrom(...names),
          city,
          followers,
          engagementPercent: fc.option(engagement),
          chosen: fc.subarray([...categories], { minLength: 1, maxLength: 5 }),
          languages: fc.subarray(['en', 'hi'], { minLength: 1 }),
          verification: fc.constantFrom('verified', 'verified', 'verified', 'stale', 'unverified'),
        }),
        { seed: 3, numRuns: 600 },
      )
      .map((creator) => ({ id: newId(), ...creator }));
    await sql`update creators set verification = 'stale'`.execute(world.db);
    await world.db
      .insertInto('users')
      .values(creators.map(({ id }) => ({ id, phone: id, language: 'en', createdAt: new Date() })))
      .execute();
    await world.db
      .insertInto('creators')
      .values(
        creators.map(({ chosen, ...creator }) => ({
          ...creator,
          categoryMask: categoryMask(chosen),
          nameWords: nameWordsOf(creator.name, null),
        })),
      )
      .execute();

    const filters = fc.record(
      {
        sort: fc.constantFrom('followers', 'engagement'),
        limit: fc.constantFrom(7, 20, 100),
        q: fc.constantFrom('ani', 'shar', 'शर्मा', 'anil sharma'),
        category: fc.constantFrom(...categories),
        language: fc.constantFrom('en', 'hi'),
        city,
        minFollowers: followers,
        maxFollowers: followers,
        minEngagement: engagement,
      },
      { requiredKeys: ['sort', 'limit'] },
    );
    const sparse = fc
      .tuple(
        filters,
        fc.subarray(['q', 'category', 'city', 'minFollowers', 'maxFollowers', 'minEngagement']),
      )
      .map(([all, dropped]) =>
        Object.fromEntries(Object.entries(all).filter(([name]) => !dropped.includes(name))),
      );
    let compared = 0;
    await fc.assert(
      fc.asyncProperty(sparse, async (filter) => {
        const figure = (creator) =>
          filter.sort === 'followers' ? creator.followers : (creator.engagementPercent ?? -1);
        const expected = creators
          .filter(
            (creator) =>
              creator.verification === 'verified' &&
              searchWords(filter.q ?? '').every((prefix) =>
                searchWords(creator.name).some((word) => word.startsWith(prefix)),
              ) &&
              (!filter.category || creator.chosen.includes(filter.category)) &&
              (!filter.language || creator.languages.includes(filter.language)) &&
              (!filter.city || creator.city === filter.city) &&
              creator.followers >= (filter.minFollowers ?? 0) &&
              creator.followers <= (filter.maxFollowers ?? Infinity) &&
              (creator.engagementPercent ?? -1) >= (filter.minEngagement ?? -1),
          )
          .sort((a, b) => figure(b) - figure(a) || (a.id < b.id ? 1 : -1));

        const actual = [];
        let cursor;
        do {
          const page = await search({ ...filter, cursor });
          actual.push(...page.items.map((creator) => creator.id));
          cursor = page.nextCursor;
        } while (cursor);
        expect(actual).toEqual(expected.map((creator) => creator.id));
        compared += actual.length;
      }),
      { seed: 11, numRuns: 100 },
    );
    expect(compared).toBeGreaterThan(1000);
  });

  test('a name is found, in order and across pages, behind more creators than a walk reads', async () => {
    await sql`
      with crowd as (
        insert into users (id, phone, language, created_at)
        select gen_random_uuid(), 'crowd' || n, 'en', now() from generate_series(1, 5100) n returning id
      )
      insert into creators (id, name, name_words, city, languages, category_mask, verification, followers)
      select id, 'X', 'x', 'Kochi', '{en}', ${categoryMask(['tech'])}, 'verified', 900 from crowd`.execute(
      world.db,
    );
    const found = [];
    for (const followers of [5000, 800, 700, 600]) {
      const categories = followers === 700 ? ['food'] : ['tech', 'food'];
      found.push(
        (
          await world.actors.creator({
            name: 'Lakshminarayanan Iyer',
            city: 'Kochi',
            categories,
            instagram: { followers },
          })
        ).id,
      );
    }
    const filter = { q: 'iy lakshminaraya', city: 'Cochin', category: 'tech', limit: 2 };
    const first = await search(filter);
    expect([
      first.items.map(({ id }) => id),
      await idsOf({ ...filter, cursor: first.nextCursor }),
    ]).toEqual([found.slice(0, 2), [found[3]]]);
    expect(await idsOf({ q: 'lakshminarayanan' })).toEqual(found);
    expect(await idsOf({ q: 'lakshminarayanam' })).toEqual([]);
  });

  test('a forged cursor is refused, and another brand cannot search as this one', async () => {
    for (const cursor of ['x', `1.5_${newId()}`, `9999999999_${newId()}`])
      await expect(search({ cursor })).toBeRefused('invalid_input');
    await expect(search({}, await world.actors.brand())).toBeRefused('not_found');
  });
});

describe('shortlists', () => {
  const create = async (name) =>
    (
      await dataOf(
        brand.api.POST('/brands/{brandId}/shortlists', { params: { path }, body: { name } }),
      )
    ).id;
  const ITEM = '/shortlists/{shortlistId}/creators/{creatorId}';

  test('star, note, rename and remove keep the counts right, however often each is repeated', async () => {
    const { id: creatorId, phone } = await world.actors.creator();
    const shortlistId = await create('Diwali');
    const params = { path: { ...path, shortlistId, creatorId } };
    expect(await create('diwali')).toBe(shortlistId);

    await brand.api.PUT(ITEM, { params });
    await brand.api.PUT(ITEM, { params });
    await brand.api.PUT('/brands/{brandId}/creators/{creatorId}/note', {
      params,
      body: { note: 'Quick to reply' },
    });
    await brand.api.PATCH('/shortlists/{shortlistId}', { params, body: { name: 'दिवाली' } });
    expect(await dataOf(brand.api.GET('/shortlists/{shortlistId}', { params }))).toMatchObject({
      shortlist: { name: 'दिवाली', count: 1 },
      items: [{ id: creatorId, note: 'Quick to reply', shortlistIds: [shortlistId] }],
    });
    const profile = await dataOf(
      brand.api.GET('/brands/{brandId}/creators/{creatorId}', { params }),
    );
    expect(profile.posts).toHaveLength(6);
    expect(JSON.stringify(profile)).not.toContain(phone);

    await brand.api.DELETE(ITEM, { params });
    await brand.api.DELETE(ITEM, { params });
    expect((await dataOf(brand.api.GET('/brands/{brandId}/shortlists', { params }))).items).toEqual(
      [{ id: shortlistId, name: 'दिवाली', count: 0 }],
    );
  });

  test('two lists cannot share a name', async () => {
    await create('Holi');
    const params = { path: { shortlistId: await create('Onam') } };
    await expect(
      brand.api.PATCH('/shortlists/{shortlistId}', { params, body: { name: 'Holi' } }),
    ).toBeRefused('invalid_input', { fields: [{ field: 'name', code: 'name_taken' }] });
  });

  test('lists and notes are private to the brand', async () => {
    const rival = await world.actors.brand();
    const { id: creatorId } = await world.actors.creator();
    const params = { path: { ...path, creatorId, shortlistId: await create('Private') } };
    await brand.api.PUT(ITEM, { params });
    await brand.api.PUT('/brands/{brandId}/creators/{creatorId}/note', {
      params,
      body: { note: 'Ours' },
    });

    await expect(rival.api.GET('/shortlists/{shortlistId}', { params })).toBeRefused('not_found');
    await expect(rival.api.DELETE(ITEM, { params })).toBeRefused('not_found');
    const theirs = { path: { brandId: rival.brandId, creatorId } };
    expect(
      await dataOf(rival.api.GET('/brands/{brandId}/creators/{creatorId}', { params: theirs })),
    ).toMatchObject({ note: null, shortlistIds: [] });
  });
});
