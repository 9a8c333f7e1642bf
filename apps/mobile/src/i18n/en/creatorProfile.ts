export const creatorProfile = {
  setupTitle: 'Tell brands about you',
  editTitle: 'Edit profile',
  editHint: 'Name, city and categories',
  name: 'Your name',
  city: 'City',
  languages: 'Languages you post in',
  categories: 'What you post about (up to {{max}})',
  bio: 'About you',
  followers: 'Followers',
  engagement: 'Engagement',
  noEngagement: 'Not enough data',
  verification: {
    verified: 'Verified',
    unverified: 'Not verified',
    stale: 'Needs reconnecting',
  },
  instagram: {
    title: 'Instagram',
    connect: 'Connect Instagram',
    reconnect: 'Reconnect Instagram',
    later: 'Do this later',
    unverified: {
      title: 'Get verified to apply',
      message: 'You can browse campaigns now, and apply once Instagram is connected.',
    },
    stale: {
      title: 'Instagram needs reconnecting',
      message: 'Reconnect to apply again. Your running deals are not affected.',
    },
    verified: {
      title: 'You’re verified',
      message: 'Brands see these figures when you apply. They refresh every 7 days.',
    },
    points: {
      account: 'It needs a business or creator account.',
      reads: 'We read your follower count, and likes and comments on recent posts.',
      never: 'We never post, read your messages or see your password.',
    },
    howToSwitch:
      'That is a personal account. Switching is free: in Instagram’s settings, open “Account type and tools”.',
    notConnected: 'Instagram wasn’t connected',
    denied: 'The login was cancelled, and nothing was shared. You can try again.',
    checking: 'Checking your account',
    refreshed: 'Updated {{ago}}',
  },
} as const;
