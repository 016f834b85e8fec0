export * from './completeness.ts';
export * from './phone-number.ts';
export * from './schemas.ts';
