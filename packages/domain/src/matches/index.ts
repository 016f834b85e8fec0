export * from './match-rules.ts';
export * from './schemas.ts';
export * from './suggested-rent.ts';
