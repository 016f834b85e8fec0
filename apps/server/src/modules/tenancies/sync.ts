import { loadSyncedPayments } from './payment-queries.ts';
import { loadSyncedTenancies } from './queries.ts';

export const loaders = { tenancies: loadSyncedTenancies, payments: loadSyncedPayments };
