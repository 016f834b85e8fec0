export * from './deposit.ts';
export * from './ledger.ts';
export * from './lifecycle.ts';
export * from './payment-status.ts';
export * from './schedule.ts';
export * from './schemas.ts';
export * from './statement.ts';
