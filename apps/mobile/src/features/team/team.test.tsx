import { actionsOf } from '@seedha/domain';
import { act } from '@testing-library/react-native';
import { Share } from 'react-native';
import { brand, brandMe, newMe, renderApp, screen, sockets, waitFor } from '@/testing';

const other = { ...brand, id: '00000000-0000-4000-8000-0000000000c2', name: 'Neel Denim' };
const as = (role, workspace = brand) => ({ ...workspace, role, can: actionsOf(role) });
const button = (name) => screen.findByRole('button', { name });

async function changeMeWhileAt(at, before, after) {
  let workspaces = before;
  const app = await renderApp({
    at,
    me: brandMe,
    server: { getMe: () => ({ ...brandMe, workspaces }) },
  });
  await waitFor(() => expect(sockets).not.toEqual([]));
  expect(app.path()).toBe(at);
  workspaces = after;
  act(() => sockets[0].say({ type: 'sync' }));
  return app;
}

test('a manager who becomes the accountant is left with Billing alone', async () => {
  const { path } = await changeMeWhileAt('/brand/deals', [as('manager')], [as('finance')]);

  await waitFor(() => expect(path()).toBe('/billing'));
  expect(await screen.findByRole('link', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Campaigns' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});

test('losing a brand closes its screen instead of handing it to the next brand', async () => {
  const kept = as('manager', other);
  const { path } = await changeMeWhileAt('/brand/campaigns/new', [as('manager'), kept], [kept]);

  expect(await screen.findByText('You no longer have access to Kesar Chai')).toBeOnTheScreen();
  await waitFor(() => expect(path()).toBe('/home'));
});

test('inviting a teammate to one more brand keeps the brands that they have', async () => {
  const phone = '+919000054321';
  const held = { brandId: brand.id, role: 'viewer' };
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { user, calls } = await renderApp({
    at: '/brand/team',
    me: { ...brandMe, workspaces: [brand, other] },
    server: {
      getTeam: () => ({ items: [{ phone, name: 'Ira', grants: [{ ...held, status: 'active' }] }] }),
      saveTeammate: () => undefined,
    },
  });
  await user.press(await button('Invite someone'));
  await user.paste(screen.getByLabelText('Their mobile number'), '90000 54321');
  await user.press(screen.getByRole('checkbox', { name: other.name }));
  await user.press(await button('Send invitation'));
  await user.press(await button('Share the invitation'));

  expect(calls('saveTeammate')).toMatchObject([
    { body: { phone, grants: [held, { brandId: other.id, role: 'manager' }] } },
  ]);
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('+91 90000 54321') });
});

test('accepting an invitation that was withdrawn meanwhile leaves the role open', async () => {
  let invitations = [{ id: other.id, from: 'Made Up LLP', brands: [as('manager')] }];
  const { user, calls, path } = await renderApp({
    me: newMe,
    server: { getMe: () => ({ ...newMe, invitations }) },
  });
  await user.paste(await screen.findByLabelText('Your name'), 'Ira');
  for (const box of screen.getAllByRole('checkbox')) await user.press(box);
  invitations = [];
  await user.press(await button('Accept and join'));

  await waitFor(() => expect(path()).toBe('/role'));
  expect(calls('chooseRole')).toEqual([]);
});
