import { DAY_MS, HOUR_MS } from '@seedha/domain';
import { expect, test, vi } from 'vitest';
import { InstagramRefusal, InstagramSource } from '../src/features/creators';
import { encodeAccount } from '../src/local/instagram/accounts';
import { as, noticesOf } from './support/calls';
import { useServer } from './support/server';

const world = useServer();

const unverified = () => world.actors.creator({ instagram: null });
const profileOf = async (creator) => (await as(creator).getMe()).creator;

async function refreshAfter(ms) {
  world.moveClockBy(ms);
  await world.sweep('instagram.sweep');
  await world.jobsDone();
}

/** Instagram answers as before, but with these changes to the account. */
function alter(method, changes) {
  const source = world.get(InstagramSource);
  const answer = source[method].bind(source);
  return vi.spyOn(source, method).mockImplementation(async (request) => {
    const grant = await answer(request);
    return { ...grant, account: { ...grant.account, ...changes } };
  });
}

test('a personal account is told to switch, and stays unverified', async () => {
  const creator = await unverified();
  await expect(world.actors.connectInstagram(creator, { kind: 'personal' })).toBeRefused(
    'instagram_personal_account',
  );
  expect(await profileOf(creator)).toMatchObject({ verification: 'unverified', username: null });
});

test('engagement comes from the last 12 posts, without those whose likes are hidden', async () => {
  const posts = [
    { likes: null, comments: 900 },
    ...Array(11).fill({ likes: 450, comments: 50 }),
    { likes: 90_000, comments: 0 },
  ];
  alter('exchange', { posts });
  const creator = await world.actors.creator({ instagram: { followers: 10_000 } });
  expect(await profileOf(creator)).toMatchObject({
    verification: 'verified',
    engagementPercent: 5,
  });
});

test('a profile picture that cannot be read does not stop verification', async () => {
  alter('exchange', { picture: Buffer.from('not a picture') });
  const creator = await world.actors.creator();
  expect(await profileOf(creator)).toMatchObject({ verification: 'verified', avatarUrl: null });
});

test('a login address forwarded to someone else attaches their account to nobody', async () => {
  const [sender, recipient] = [await unverified(), await unverified()];
  const state = new URL((await as(sender).startInstagramLogin()).loginUrl).searchParams.get(
    'state',
  );
  const code = encodeAccount({ kind: 'creator', followers: 900_000, username: 'famous' });

  const callback = `${world.url}/api/v1/instagram/callback?${new URLSearchParams({ code, state })}`;
  const bounce = await fetch(callback, { redirect: 'manual' });
  expect(bounce.headers.get('location')).toContain(`${world.url}/instagram/done?`);
  await expect(as(recipient).linkInstagram({ code, state })).toBeRefused('instagram_login_failed');
  for (const creator of [sender, recipient])
    expect((await profileOf(creator)).verification).toBe('unverified');

  world.moveClockBy(HOUR_MS);
  await expect(as(sender).linkInstagram({ code, state })).toBeRefused('instagram_login_failed');
});

test('one Instagram account belongs to one user, who may connect it again', async () => {
  const account = { username: 'only_mine' };
  const [owner, other] = [await world.actors.creator({ instagram: account }), await unverified()];
  await expect(world.actors.connectInstagram(other, account)).toBeRefused(
    'instagram_already_linked',
  );
  expect((await profileOf(other)).verification).toBe('unverified');
  expect((await world.actors.connectInstagram(owner, account)).username).toBe('only_mine');
});

test('figures are refreshed after 7 days, and not before', async () => {
  const creator = await world.actors.creator();
  alter('refresh', { followersCount: 31_000 });
  await refreshAfter(7 * DAY_MS - HOUR_MS);
  expect((await profileOf(creator)).followers).toBe(25_000);
  await refreshAfter(HOUR_MS);
  await expect.poll(() => profileOf(creator)).toMatchObject({ followers: 31_000 });
});

test('a refused token blocks applying until reconnected, and leaves running deals alone', async () => {
  const { id: dealId, brand, creator } = await world.actors.deal();
  vi.spyOn(world.get(InstagramSource), 'refresh').mockRejectedValue(new InstagramRefusal());
  await refreshAfter(7 * DAY_MS);
  await expect.poll(() => profileOf(creator)).toMatchObject({ verification: 'stale' });
  await refreshAfter(7 * DAY_MS);
  expect(await noticesOf(creator, 'instagram_stale')).toHaveLength(1);

  const campaignId = await world.actors.campaign(brand);
  await expect(as(creator).apply({ campaignId })).toBeRefused('creator_stale');
  await as(creator).submitDraft({ dealId, links: ['drive.example/reel'] });
  await world.actors.connectInstagram(creator);
  expect(await as(creator).apply({ campaignId })).toHaveProperty('id');
});

test('an account that has turned personal goes stale', async () => {
  const creator = await world.actors.creator();
  alter('refresh', { accountType: 'PERSONAL' });
  await refreshAfter(7 * DAY_MS);
  await expect.poll(() => profileOf(creator)).toMatchObject({ verification: 'stale' });
});

test('an outage makes nobody stale, and the refresh is tried again', async () => {
  const creator = await world.actors.creator();
  const outage = vi
    .spyOn(world.get(InstagramSource), 'refresh')
    .mockRejectedValue(new Error('503'));
  await refreshAfter(7 * DAY_MS);
  await expect.poll(() => outage.mock.calls.join()).toContain(creator.phone.slice(-9));
  await world.jobsDone();
  expect((await profileOf(creator)).verification).toBe('verified');

  outage.mockRestore();
  alter('refresh', { followersCount: 26_000 });
  await refreshAfter(HOUR_MS);
  await expect.poll(() => profileOf(creator)).toMatchObject({ followers: 26_000 });
});
