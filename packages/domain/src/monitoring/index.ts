export * from './scrub-event.ts';
