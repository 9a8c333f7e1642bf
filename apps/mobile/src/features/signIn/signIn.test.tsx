import { getItemAsync } from 'expo-secure-store';
import { creatorMe, fireEvent, newMe, refuse, renderApp, screen, waitFor } from '@/testing';

const { phone, id: accountId } = newMe.account;

const codes = {
  sendCode: () => ({ phone, expiresAt: '2030-01-01T00:00:00Z', resendAfterSeconds: 30 }),
  verifyCode: ({ body }) =>
    body.code === '123456'
      ? { token: 'fresh-token', accountId }
      : refuse('code_wrong', { triesLeft: 4 }),
  updateAccount: () => undefined,
};

async function askForCode(user, typed = '90000 12345') {
  await user.paste(await screen.findByLabelText('Mobile number'), typed);
  await user.press(screen.getByRole('button', { name: 'Get code' }));
}

async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

test('a new number and its code lead to role choice, and the token goes to the secure store', async () => {
  const { user, calls } = await renderApp({ server: { ...codes, getMe: () => newMe } });
  await askForCode(user);
  await enterCode();

  expect(await screen.findByRole('radio', { name: 'Creator' })).toBeOnTheScreen();
  expect(calls('verifyCode')).toMatchObject([{ body: { phone, cookie: false } }]);
  expect(calls('getMe')[0].token).toBe('fresh-token');
  expect(await getItemAsync('session')).toContain('fresh-token');
});

test('a number that is too short is refused beside the field, and nothing is sent', async () => {
  const { user, calls } = await renderApp({ server: codes });
  await askForCode(user, '90000');

  expect(await screen.findByText('Enter a 10-digit Indian mobile number.')).toBeOnTheScreen();
  expect(calls('sendCode')).toEqual([]);
});

test('an unreachable server says so and keeps the number', async () => {
  const { user } = await renderApp({
    server: { sendCode: () => Promise.reject(new TypeError('Network request failed')) },
  });
  await askForCode(user);

  expect(await screen.findByText('Couldn’t sign in, retry')).toBeOnTheScreen();
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('90000 12345');
});

test('a wrong code says how many tries are left', async () => {
  const { user } = await renderApp({ server: codes });
  await askForCode(user);
  await enterCode('000000');

  expect(await screen.findByText('That code is wrong. 4 tries left.')).toBeOnTheScreen();
});

test('a link opened while signed out is followed after signing in', async () => {
  const { user, path } = await renderApp({
    at: '/profile/edit',
    server: { ...codes, getMe: () => creatorMe },
  });
  await askForCode(user);
  await enterCode();

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Asha Rao');
  expect(path()).toBe('/profile/edit');
});

test('a revoked session returns to Welcome and leaves the secure store', async () => {
  const { path } = await renderApp({
    me: creatorMe,
    server: { getMe: () => refuse('not_signed_in') },
  });

  await waitFor(() => expect(path()).toBe('/welcome'));
  expect(await getItemAsync('session')).toBeNull();
});

test('the language switch turns Welcome to Hindi', async () => {
  const { user } = await renderApp();
  await askForCode(user, '90000');
  await user.press(await screen.findByRole('button', { name: 'हिंदी' }));

  expect(screen.getByRole('button', { name: 'कोड पाएँ' })).toBeOnTheScreen();
  expect(await screen.findByText('10 अंकों का भारतीय मोबाइल नंबर डालें।')).toBeOnTheScreen();
});
