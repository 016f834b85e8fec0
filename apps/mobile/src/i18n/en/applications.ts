export const texts = {} as const;

export const errors = {
  DOCUMENTS_MISSING: 'Attach an ID document and proof of income.',
  LISTING_UNAVAILABLE: 'This home is no longer taking applications.',
  PROFILE_INCOMPLETE: 'Complete your profile before you apply.',
} as const;
