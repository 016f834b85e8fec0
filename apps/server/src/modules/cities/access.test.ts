import { ALL_USERS, describeRouteAccess } from '@rental/server/testing/route-access';

describeRouteAccess('cities', {
  search: { allowed: ALL_USERS, createInput: () => ({ country: 'DE', query: 'ber' }) },
});
