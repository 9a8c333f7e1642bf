import { appPaths } from '@seedha/api';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { invitationCode } from '@/session/invitation';
import { creatorMe, newMe, renderApp } from '@/testing';

const code = 'K7MPQ2X';
const link = `https://seedha.example${appPaths.invite(code)}`;

test('a shared link fills in its code at role choice', async () => {
  await renderApp({ at: appPaths.invite(code.toLowerCase()), me: newMe });

  expect(await screen.findByLabelText('Referral code')).toHaveDisplayValue(code);
});

test('someone who has joined already goes home, and leaves no code for the next account', async () => {
  const { path } = await renderApp({ at: appPaths.invite(code), me: creatorMe });

  await waitFor(() => expect(path()).toBe(appPaths.home));
  await waitFor(() => expect(invitationCode()).toBeNull());
});

test('the phone’s share sheet gets the link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { user } = await renderApp({
    at: appPaths.referrals,
    me: creatorMe,
    server: {
      getReferrals: () => ({ code, link, rewardPaise: 750_00, items: [], nextCursor: null }),
    },
  });
  await user.press(await screen.findByRole('button', { name: 'Share invitation' }));

  expect(screen.getByText('Earn ₹750')).toBeOnTheScreen();
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });
});
