export const texts = {
  optIn: 'Let landlords invite me',
  optInHint:
    "Verified landlords with a matching home see your move-in date, household size, pets and whether you're ready to apply. Your name stays hidden until you reply or apply.",
  received: 'Invited to apply',
  dismiss: 'Dismiss {{title}}',
  renters: {
    title: 'Matching renters',
    hint: 'These renters are looking for a home like this. You learn who they are when they reply or apply.',
    moveIn: 'Moving {{date}}',
    ready: 'Ready to apply',
    invite: 'Invite',
    invited: 'Invited',
    emptyTitle: 'No matching renters yet',
    emptyMessage: 'Renters appear here when this listing fits their search and they have chosen to be invited.',
  },
} as const;
