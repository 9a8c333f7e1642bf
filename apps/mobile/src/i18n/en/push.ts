export const push = {
  offer: {
    title: 'Hear the moment it happens',
    creator: 'Get an alert when a brand accepts you, writes to you or pays you.',
    brand: 'Get an alert when a creator applies, writes to you or sends a draft.',
    action: 'Turn on alerts',
  },
  denied: {
    title: 'Alerts are off',
    message: 'Everything still arrives under the bell. To get alerts too, allow them in Settings.',
    action: 'Open Settings',
  },
  channels: {
    account: 'Account',
    application: 'Applications',
    deal: 'Deals and drafts',
    money: 'Payments',
    chat: 'Chats',
    updates: 'Silent updates',
  },
} as const;
