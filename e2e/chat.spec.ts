import { randomUUID } from 'node:crypto';
import { appPaths, LIVE_PATH } from '@seedha/api';
import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import { installed, NO_NETWORK, untilInstalled } from './support/offline';
import { dataOf, expect, laptop, test } from './support/test';

const box = (page) => page.getByRole('textbox', { name: 'Write a message' });
const log = (page) => page.getByRole('log', { name: 'Messages' });
const marks = (page, name) => log(page).getByRole('img', { name, exact: true });
const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function write(page, text) {
  await box(page).fill(text);
  await press(page, 'Send');
}

async function attach(page, name, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, 'Add a photo');
  await (await choosing).setFiles({ name, mimeType: 'image/png', buffer });
}

async function startChat(actors) {
  const [brand, creator] = await Promise.all([actors.brand(), actors.creator()]);
  const body = { brandId: brand.brandId, creatorId: creator.id };
  const { id: threadId } = await dataOf(brand.api.POST('/threads', { body }));
  const params = { path: { threadId } };
  return {
    brand,
    creator,
    path: appPaths.chat(threadId),
    say: (as, text) =>
      as.api.POST('/threads/{threadId}/messages', { params, body: { id: randomUUID(), text } }),
    stored: async () =>
      (await dataOf(brand.api.GET('/threads/{threadId}/messages', { params }))).items
        .map(({ text }) => text)
        .reverse(),
  };
}

test('a brand and a creator talk live, and see what was read', async ({ actors, openAs }) => {
  const { id, brand, creator } = await actors.deal();
  const desk = await openAs(brand, appPaths.deal(id), laptop);
  const phone = await openAs(creator);
  await press(desk, 'Message');

  await box(desk).fill('The brief is at https://brief.example/masala.');
  await box(desk).dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await box(desk).press('Shift+Enter');
  await box(desk).pressSequentially('<b>Thanks</b>');
  await box(desk).press('Enter');
  await expect(box(desk)).toHaveValue('');
  await expect(marks(desk, 'Sent')).toHaveCount(2);

  await phone.getByRole('link', { name: 'Chats, 1 unread' }).click();
  await expect(phone.getByRole('img', { name: '2 unread messages' })).toBeVisible();
  await expectAccessible(phone);
  await phone.getByRole('link', { name: /Masala Mill/ }).click();
  await expect(log(phone).getByText(/masala\.\s<b>Thanks<\/b>/)).toBeVisible();
  await expect(phone.getByRole('link', { name: /^https/ })).toHaveText(
    'https://brief.example/masala',
  );
  await expect(marks(desk, 'Read')).toHaveCount(2);

  await press(phone, 'Add a deal');
  await phone.getByRole('button', { name: /Cook with our new masala/ }).click();
  await write(phone, 'कल तक भेज दूँगी');
  await expect(log(desk).getByText('कल तक भेज दूँगी')).toBeVisible();
  await expect(log(desk).getByRole('link', { name: /₹10,000/ })).toHaveCount(2);
  await expect(marks(phone, 'Read')).toHaveCount(1);
  await expectAccessible(desk);

  await press(phone, 'Back');
  await expect(phone.getByRole('link', { name: 'Chats', exact: true })).toBeVisible();
});

test('messages written offline in two tabs survive a reload, and each arrives once', async ({
  actors,
  openAs,
  browserErrors,
}) => {
  browserErrors.allow(NO_NETWORK);
  const { brand, creator, path, say, stored } = await startChat(actors);
  await say(brand, 'Are you free on Friday?');
  const desk = await openAs(brand, path, laptop);
  const phone = await openAs(creator, path, installed);
  const otherTab = await phone.context().newPage();
  await otherTab.goto(path);
  await expect(otherTab.getByText('Are you free on Friday?')).toBeVisible();
  await untilInstalled(phone);

  await phone.context().setOffline(true);
  await write(phone, 'Yes');
  await write(otherTab, 'After four');
  await say(brand, 'Or Saturday?');
  await expect(otherTab.getByText('After four')).toBeVisible();
  await phone.reload();
  await expect(log(phone)).toContainText(/Are you free on Friday\?.*Yes.*After four/);
  await expect(marks(phone, 'Sending')).toHaveCount(2);

  await phone.context().setOffline(false);
  await expect(log(desk)).toContainText(/Or Saturday\?.*Yes.*After four/, { timeout: 45_000 });
  await expect(log(phone)).toContainText(/Or Saturday\?.*Yes.*After four/);
  await expect(marks(phone, 'Read')).toHaveCount(2);
  await expect(marks(otherTab, 'Read')).toHaveCount(2);
  expect(await stored()).toEqual(['Are you free on Friday?', 'Or Saturday?', 'Yes', 'After four']);
});

test('chat works with WebSockets blocked', async ({ actors, openAs }) => {
  const { brand, creator, path } = await startChat(actors);
  const [desk, phone] = await Promise.all([openAs(brand, path, laptop), openAs(creator, path)]);
  let refused = 0;
  for (const page of [desk, phone]) {
    await page.routeWebSocket(`**${LIVE_PATH}`, (socket) => {
      refused++;
      return socket.close({ code: 1008 });
    });
    await page.reload();
    await expect(page.getByText('Say hello')).toBeVisible();
  }
  await write(desk, 'Can you hear me?');
  await expect(log(phone).getByText('Can you hear me?')).toBeVisible();
  await write(phone, 'Loud and clear');
  await expect(log(desk).getByText('Loud and clear')).toBeVisible();
  await expect(marks(desk, 'Read')).toHaveCount(1);
  expect(refused).toBeGreaterThanOrEqual(2);
});

test('a bad photo or too much text is refused and the text kept; a good photo arrives', async ({
  actors,
  openAs,
}) => {
  const { brand, creator, path } = await startChat(actors);
  const [desk, phone] = await Promise.all([openAs(brand, path, laptop), openAs(creator, path)]);
  const send = phone.getByRole('button', { name: 'Send', exact: true });
  const photo = await sharp({
    create: { width: 800, height: 600, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();

  await box(phone).fill('क'.repeat(4003));
  await expect(phone.getByText('Too long by 3 characters. A message holds 4,000.')).toBeVisible();
  await expect(send).toBeDisabled();

  await box(phone).fill('Does this light work?');
  await attach(phone, 'huge.png', Buffer.concat([photo, Buffer.alloc(10 * 2 ** 20)]));
  await expect(phone.getByRole('alert')).toContainText('over 10 MB');
  await attach(phone, 'page.png', Buffer.from('<html>Not a photo</html>'));
  await expect(phone.getByRole('alert')).toContainText('Choose a JPG or PNG photo.');
  await expect(box(phone)).toHaveValue('Does this light work?');
  await expect(send).toBeDisabled();

  await attach(phone, 'kitchen.png', photo);
  await send.click();
  await expect(log(desk).getByText('Does this light work?')).toBeVisible();
  await press(desk, 'Open photo');
  await expect(desk.getByRole('dialog').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    800,
  );
});

test('history pages back, and neither that nor a new message moves what is being read', async ({
  actors,
  openAs,
}) => {
  const { brand, creator, path, say } = await startChat(actors);
  for (let number = 1; number <= 60; number++) await say(brand, `Line ${number}.`);
  const phone = await openAs(creator, path);
  const line = (number) => phone.getByText(`Line ${number}.`, { exact: true });
  const heightOf = async (number) => Math.round((await line(number).boundingBox()).y);
  await expect(line(60)).toBeInViewport();
  await expect(line(20)).toHaveCount(0);

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.route(/messages\?.*cursor=/, (route) => released.then(() => route.continue()));
  await line(24).scrollIntoViewIfNeeded();
  const before = await heightOf(24);
  release();
  await expect(line(1)).toBeAttached();
  expect(await heightOf(24)).toBe(before);

  await say(brand, 'Line 61.');
  const latest = phone.getByRole('button', { name: 'Go to the latest message' });
  await expect(latest).toHaveText('1');
  expect(await heightOf(24)).toBe(before);
  await latest.click();
  await expect(line(61)).toBeInViewport();
  await expect.poll(async () => (await dataOf(creator.api.GET('/me'))).unreadChats).toEqual([]);
});

test('the bell, the inbox and the deal screen update live', async ({ actors, openAs }) => {
  const [brand, creator] = await Promise.all([actors.brand(), actors.creator()]);
  const campaignId = await actors.campaign(brand);
  await brand.api.POST('/notifications/read-all');
  const desk = await openAs(brand, appPaths.applicants(campaignId), laptop);
  await expect(desk.getByRole('heading', { name: 'Cook with our new masala' })).toBeVisible();

  const applicationId = await actors.apply(creator, campaignId);
  await expect(desk.getByText('Asha Verma')).toBeVisible();
  await expect(desk.getByRole('link', { name: 'Notifications, 1 unread' })).toBeVisible();
  await press(desk, 'Message');
  await expect(desk.getByText('You are talking to Asha Verma directly')).toBeVisible();

  const dealId = await actors.accept(brand, applicationId);
  const params = { path: { dealId } };
  await creator.api.POST('/deals/{dealId}/drafts', {
    params,
    body: { links: ['drive.example/reel'], caption: '#Ad Dinner in ten minutes' },
  });
  const phone = await openAs(creator, appPaths.deal(dealId));
  await expect(phone.getByText('#Ad Dinner in ten minutes').first()).toBeVisible();
  await brand.api.POST('/deals/{dealId}/request-changes', {
    params,
    body: { version: 1, comment: 'Please show the pack sooner.' },
  });
  await expect(phone.getByText('Please show the pack sooner.').first()).toBeVisible();
});
