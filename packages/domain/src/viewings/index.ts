export * from './schemas.ts';
export * from './suggested-slot.ts';
