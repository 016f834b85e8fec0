export const texts = {
  title: 'Verification',
  steps: {
    identity: {
      heading: 'Show us who you are',
      message: 'Renters only deal with people whose ID and licence we have checked.',
    },
    licence: {
      heading: 'Add your licence',
      message: 'Once it is approved, you can publish listings and message renters.',
    },
  },
  privacyHint: 'Only our verifiers see these files.',
  resubmitHint: 'Your details are still here. Change what is needed and submit again.',

  fields: {
    legalName: 'Legal name',
    idDocFileId: 'ID document',
    selfieFileId: 'Selfie',
    licenceNumber: 'Licence number',
    licenceRegion: 'Licensing region',
    licenceFileId: 'Licence',
  },
  hints: {
    legalName: 'As it appears on your ID. Renters will see this name.',
    idDocFileId: 'Passport or ID card, with all four corners showing',
    selfieFileId: 'Face the camera in good light',
    licenceRegion: 'The state, province or city that issued it.',
    licenceFileId: 'A PDF or a clear photo',
  },
  fileAdded: 'Added. Tap to replace.',
  submit: 'Submit for review',
  submittedOn: 'Submitted',
  reviewedOn: 'Reviewed',
  openListings: 'Go to your listings',
  status: { pending: 'Pending', approved: 'Approved', rejected: 'Rejected', revoked: 'Revoked' },
  summary: {
    pending: {
      title: 'Verification pending',
      message: "We'll let you know as soon as it has been checked. You can prepare draft listings in the meantime.",
    },
    approved: { title: "You're verified", message: 'You can publish listings and message renters.' },
  },
  banner: {
    missing: { message: 'Verify your ID and licence to publish listings and message renters.', action: 'Get verified' },
    pending: {
      message: "We're checking your ID and licence. You can prepare drafts meanwhile.",
      action: 'View status',
    },
    rejected: { message: "Your verification wasn't approved.", action: 'See why and resubmit' },
    revoked: {
      message: 'Your verification was revoked. Your listings are archived and your conversations are read-only.',
      action: 'See why and resubmit',
    },
  },
} as const;

export const errors = {
  VERIFICATION_REQUIRED: 'Not yet: verification pending. You can do this once your ID and licence are approved.',
} as const;
