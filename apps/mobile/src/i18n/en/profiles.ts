export const texts = {
  complete: 'Complete your profile',
  edit: 'Edit profile',
  editTitle: 'Your profile',
  preview: 'What landlords see',
  phoneInvalid: 'Enter the whole number with its country code, such as +44',
  completeness: {
    label: 'Profile completeness',
    value: 'Profile {{percentage}}% complete',
    ready: 'Every application fills itself in from your profile. Landlords see it only when you apply.',
    notReady: 'Reach {{percentage}}% to apply. You enter these details once, and every application reuses them.',
  },
  sections: { personal: 'Personal details', income: 'Work and income', household: 'Your household' },
  fields: {
    legalName: 'Legal name',
    dob: 'Date of birth',
    phone: 'Phone',
    currentAddress: 'Current address',
    employer: 'Employer or occupation',
    monthlyIncome: 'Monthly income',
    occupants: 'Occupants',
    pets: 'Pets',
    bio: 'About you',
  },
  hints: {
    legalName: 'As it appears on your ID. It goes on your lease.',
    employer: 'Student, self-employed and retired all count.',
    occupants: 'Everyone who will live there, including you.',
    bio: 'Introduce yourself in up to {{limit}} characters.',
  },
  references: {
    title: 'References',
    hint: 'Optional. A former landlord or an employer who can vouch for you.',
    label: 'Reference: {{relation}}',
    name: 'Name',
    relation: 'How you know them',
    contact: 'Phone or email',
    add: 'Add a reference',
    remove: 'Remove this reference',
  },
} as const;

export const errors = { BIRTH_DATE_NOT_PAST: 'Your date of birth must be in the past.' } as const;
