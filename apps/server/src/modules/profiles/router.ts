import { renterApi } from '../accounts/authorize.ts';
import { saveProfile } from './save-profile.ts';

export const router = {
  save: renterApi.profiles.save.handler(({ context, input }) => saveProfile(context, input)),
};
