export * from './application-machine.ts';
export * from './income.ts';
export * from './order.ts';
export * from './readiness.ts';
export * from './schemas.ts';
export * from './timeline.ts';
