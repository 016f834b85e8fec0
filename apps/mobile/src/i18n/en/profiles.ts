export const texts = {} as const;

export const errors = { BIRTH_DATE_NOT_PAST: 'Your date of birth must be in the past.' } as const;
