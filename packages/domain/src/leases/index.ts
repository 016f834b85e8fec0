export * from './default-template.ts';
export * from './lease-machine.ts';
export * from './lease-text.ts';
export * from './schemas.ts';
export * from './signatures.ts';
export * from './suggested-offer.ts';
