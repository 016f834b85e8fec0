export const texts = {
  tabs: {
    matches: 'Matches',
    applications: 'Applications',
    messages: 'Messages',
    home: 'Home',
    profile: 'Profile',
    dashboard: 'Dashboard',
    listings: 'Listings',
    tenancies: 'Tenancies',
    account: 'Account',
    queue: 'Queue',
    professionals: 'Professionals',
  },
  tabWithBadge: '{{title}}, {{badgeCount}} new',
  firstSync: {
    title: 'Setting up this phone',
    message: 'Your information is being copied here, so that it opens without a connection.',
  },
  startupError: {
    title: "The app couldn't start",
    message: 'Check that your phone has free storage.',
  },
  crash: { title: 'Something went wrong', message: 'Everything you saved is safe.' },
} as const;
