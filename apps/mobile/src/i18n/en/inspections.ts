export const texts = {} as const;

export const errors = {} as const;
