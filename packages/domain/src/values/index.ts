export * from './calendar-date.ts';
export * from './currency.ts';
export * from './parse-amount.ts';
export * from './schemas.ts';
export * from './transitions.ts';
export * from './intl-formats.ts';
