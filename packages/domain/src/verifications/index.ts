export * from './schemas.ts';
export * from './verification-machine.ts';
