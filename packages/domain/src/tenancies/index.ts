export * from './dates.ts';
export * from './payment-status.ts';
export * from './schedule.ts';
export * from './schemas.ts';
