import { ALL_USERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('sync', { pull: { allowed: ALL_USERS, createInput: () => ({}) } });
