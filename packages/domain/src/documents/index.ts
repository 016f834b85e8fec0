export * from './file-name.ts';
export * from './schemas.ts';
