import { getItemAsync } from 'expo-secure-store';
import { queryClient } from '@/api';
import { brand, brandMe, creatorMe, refuse, renderApp, screen, waitFor } from '@/testing';

const unreachable = () => Promise.reject(new TypeError('Network request failed'));

async function saveName(server) {
  const app = await renderApp({ at: '/profile/edit', me: creatorMe, server });
  await app.user.paste(await screen.findByLabelText('Your name'), ' Asha  Iyer');
  await app.user.press(screen.getByRole('button', { name: 'Save' }));
  return app;
}

test('a failed save keeps what was typed, and Retry sends it as typed', async () => {
  const saveCreatorProfile = jest.fn().mockImplementationOnce(unreachable);
  const { user, calls, path } = await saveName({ saveCreatorProfile });
  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() => expect(path()).toBe('/profile'));
  expect(calls('saveCreatorProfile').map(({ body }) => body.name)).toEqual([
    ' Asha  Iyer',
    ' Asha  Iyer',
  ]);
});

test('a field that the server refuses shows the reason', async () => {
  await saveName({
    saveCreatorProfile: () =>
      refuse('invalid_input', { fields: [{ field: 'name', code: 'too_long', limit: 8 }] }),
  });

  expect(await screen.findByText('Use at most 8 characters.')).toBeOnTheScreen();
});

test('signing out offline still forgets the token and the account’s data', async () => {
  const { user, path } = await renderApp({
    at: '/profile',
    me: creatorMe,
    server: { signOut: unreachable },
  });
  await user.press(await screen.findByRole('button', { name: 'Sign out' }));
  await user.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await waitFor(() => expect(path()).toBe('/welcome'));
  expect(await getItemAsync('session')).toBeNull();
  expect(queryClient.getQueryData(['get', '/me'])).toBeUndefined();
});

test('a creator who opens a brand’s screen lands on Home', async () => {
  const { path } = await renderApp({ at: '/brand/profile', me: creatorMe });

  await waitFor(() => expect(path()).toBe('/home'));
});

test('the tabs and the switcher work with several brands', async () => {
  const other = { ...brand, id: '00000000-0000-4000-8000-000000000003', name: 'Neel Denim' };
  const { user, path } = await renderApp({ me: { ...brandMe, workspaces: [brand, other] } });
  await user.press(await screen.findByRole('link', { name: 'Deals' }));
  await user.press(await screen.findByRole('button', { name: 'Switch brand, now Kesar Chai' }));
  await user.press(screen.getByRole('radio', { name: 'Neel Denim' }));

  expect(
    await screen.findByRole('button', { name: 'Switch brand, now Neel Denim' }),
  ).toBeOnTheScreen();
  expect(path()).toBe('/brand/deals');
});
