export const texts = {
  export: {
    title: 'Export your data',
    heading: 'Everything in one ZIP file',
    message:
      "It holds your details, messages, leases, payments and files. It isn't encrypted, so keep it somewhere safe.",
    submit: 'Export',
  },
  deletion: {
    title: 'Delete account',
    warning: "This can't be undone. Export your data first if you want to keep your leases or receipts.",
    erased: {
      title: 'Erased',
      message: 'Your profile, Vault, drafts, photos and everything that you shared in applications.',
    },
    ended: {
      title: 'Ended',
      message:
        'Open applications, viewings, listings and unsigned leases. A running tenancy ends in this app only: the contract itself stays in force.',
    },
    kept: {
      title: 'Kept by the other party',
      message: 'Signed leases, their payments, and your conversations with them.',
    },
    question: {
      title: 'Delete your account for good?',
      message: "This can't be undone.",
      confirmLabel: 'Delete my account',
    },
  },
} as const;
