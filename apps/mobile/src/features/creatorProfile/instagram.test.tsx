import { openAuthSessionAsync } from 'expo-web-browser';
import { creator, creatorMe, refuse, renderApp, screen, webViewGoesTo } from '@/testing';

const returnUrl = 'seedha://instagram/done';

async function startLogin({ verification = 'unverified', refusal = undefined } = {}) {
  let profile = { ...creator, verification };
  const app = await renderApp({
    at: '/instagram',
    me: creatorMe,
    server: {
      getMe: () => ({ ...creatorMe, creator: profile }),
      startInstagramLogin: () => ({ loginUrl: 'https://login.example/', returnUrl }),
      linkInstagram: () => (refusal ? refuse(refusal) : (profile = creator)),
    },
  });
  const name = verification === 'stale' ? 'Reconnect Instagram' : 'Connect Instagram';
  await app.user.press(await screen.findByRole('button', { name }));
  return app;
}

test.each(['unverified', 'stale'])(
  'the web view’s return makes a %s creator verified',
  async (verification) => {
    const { calls } = await startLogin({ verification });
    await webViewGoesTo(`${returnUrl}?code=abc&state=xyz`);

    expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
    expect(screen.getByText('48.2K')).toBeOnTheScreen();
    expect(calls('startInstagramLogin')[0].body).toEqual({ returnTo: 'app' });
    expect(calls('linkInstagram')).toMatchObject([{ body: { code: 'abc', state: 'xyz' } }]);
  },
);

test('a personal account is told to switch', async () => {
  await startLogin({ refusal: 'instagram_personal_account' });
  await webViewGoesTo(`${returnUrl}?code=abc&state=xyz`);

  expect(
    await screen.findByText('Switch to a business or creator account and retry'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not verified')).toBeOnTheScreen();
});

test('closing the web view links nothing and offers another try', async () => {
  const { user, calls } = await startLogin();
  await user.press(await screen.findByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Instagram wasn’t connected')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect Instagram' })).toBeEnabled();
  expect(calls('linkInstagram')).toEqual([]);
});

test('the login can finish in the system browser', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValueOnce({ type: 'success', url: `${returnUrl}?code=abc&state=xyz` });
  const { user } = await startLogin();
  await user.press(await screen.findByRole('button', { name: 'Open in the browser instead' }));

  expect(await screen.findByText('You’re verified')).toBeOnTheScreen();
});
