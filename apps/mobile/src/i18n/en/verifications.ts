export const texts = {} as const;

export const errors = {
  VERIFICATION_REQUIRED: 'Not yet: verification pending. You can do this once your ID and licence are approved.',
} as const;
