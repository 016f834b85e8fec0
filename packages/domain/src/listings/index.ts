export * from './address.ts';
export * from './area.ts';
export * from './costs.ts';
export * from './listing-machine.ts';
export * from './schemas.ts';
