export * from './calendar-date.ts';
export * from './currency.ts';
export * from './parse-amount.ts';
export * from './schemas.ts';
export * from './transitions.ts';
export { getPortableTimeZone } from './time-zone.ts';
export * from './intl-formats.ts';
