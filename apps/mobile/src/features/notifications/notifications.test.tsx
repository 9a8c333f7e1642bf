import { brand, brandMe, renderApp, screen, waitFor } from '@/testing';

test('a notification about another brand opens in that brand’s workspace', async () => {
  const other = { ...brand, id: '00000000-0000-4000-8000-0000000000c2', name: 'Neel Denim' };
  const notification = {
    id: '00000000-0000-4000-8000-0000000000e1',
    kind: 'invoice_paid',
    topic: 'money',
    title: '₹11,800 received',
    body: 'Invoice INV/26-27/000001, for Asha Rao, is paid.',
    targetPath: '/billing',
    brandId: other.id,
    createdAt: '2026-08-01T06:00:00Z',
    readAt: null,
  };
  const { user, calls, path } = await renderApp({
    at: '/notifications',
    me: { ...brandMe, workspaces: [brand, other] },
    server: {
      listNotifications: () => ({ items: [notification], nextCursor: null }),
      readNotification: () => undefined,
    },
  });
  expect(await screen.findByText(/^Neel Denim · /)).toBeOnTheScreen();
  await user.press(screen.getByText(notification.title));

  await waitFor(() => expect(calls('listInvoices')[0]?.params).toEqual({ brandId: other.id }));
  expect(path()).toBe('/billing');
  expect(calls('readNotification')).toMatchObject([
    { params: { notificationId: notification.id } },
  ]);
});
