import { userApi } from '../accounts/authorize.ts';
import { pullChanges } from './pull-changes.ts';

export const router = {
  pull: userApi.sync.pull.handler(({ context, input }) => pullChanges(context, input)),
};
