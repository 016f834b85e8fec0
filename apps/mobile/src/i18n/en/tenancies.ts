export const texts = {
  title: 'Your tenancy',
  lease: 'Signed lease',
  openEnded: 'From {{start}}, open-ended',
  ended: 'This tenancy has ended. Its lease and payments stay here.',
  balance: {
    arrears: 'Total overdue',
    next: 'Next payment, due {{date}}',
    settled: 'Nothing more to pay',
    progress_one: '{{paidCount}} of {{count}} payment received',
    progress_other: '{{paidCount}} of {{count}} payments received',
  },
  payments: {
    title: 'Payments',
    all: 'All payments',
    rent: 'Rent, {{start}} – {{end}}',
    dueOn: 'Due {{date}}',
    receivedOn: 'Received {{date}}',
    status: { due: 'Due', paid: 'Paid', overdue: 'Overdue' },
    markReceived: 'Mark as received',
    markReceivedLabel: 'Mark as received: {{title}}, due {{date}}',
  },
  charge: { title: 'Add a charge', note: "What it's for", amount: 'Amount', dueDate: 'Due date', submit: 'Add charge' },
  home: {
    terms: 'Lease terms',
    others: 'Other homes',
    emptyTitle: 'Your next home goes here',
    emptyMessage: 'Once you sign a lease, this is where you find your rent, your lease and your landlord.',
  },
  list: {
    statusFilter: 'Status',
    status: { active: 'Active', ended: 'Ended' },
    balance: { due: 'Next due {{date}}', overdue: 'Overdue: {{date}}', paid: 'All paid' },
    emptyTitle: 'No active tenancies',
    emptyMessage: 'A tenancy starts when you and an applicant have both signed a lease.',
    emptyAction: 'See your listings',
  },
} as const;

export const errors = {
  TENANCY_NOT_RENEWABLE: "This lease can't be renewed, because the tenancy is ending or has a newer lease.",
  RENEWAL_START_INVALID: 'A renewal starts after the current lease began, and no later than the day after it ends.',
} as const;
