export * from './mapping.ts';
export * from './schemas.ts';
