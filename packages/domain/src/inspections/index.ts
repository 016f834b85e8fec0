export * from './report-rules.ts';
export * from './schemas.ts';
