export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all read',
  unread: 'Unread',
  empty: {
    title: 'No notifications yet',
    message: 'News of your applications, drafts and payments arrives here.',
    action: 'Go to Home',
  },
} as const;
