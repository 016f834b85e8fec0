import { professionalApi, renterApi } from '../accounts/authorize.ts';
import { declineApplications } from './decline-applications.ts';
import { markApplicationViewed } from './mark-application-viewed.ts';
import { saveDraft } from './save-draft.ts';
import { saveNote } from './save-note.ts';
import { shortlistApplication } from './shortlist-application.ts';
import { submitApplication } from './submit-application.ts';
import { withdrawApplication } from './withdraw-application.ts';

export const router = {
  saveDraft: renterApi.applications.saveDraft.handler(({ context, input }) => saveDraft(context, input)),
  submit: renterApi.applications.submit.handler(({ context, input }) => submitApplication(context, input)),
  withdraw: renterApi.applications.withdraw.handler(({ context, input }) => withdrawApplication(context, input.id)),
  markViewed: professionalApi.applications.markViewed.handler(({ context, input }) =>
    markApplicationViewed(context, input.id),
  ),
  shortlist: professionalApi.applications.shortlist.handler(({ context, input }) =>
    shortlistApplication(context, input.id),
  ),
  decline: professionalApi.applications.decline.handler(({ context, input }) => declineApplications(context, input)),
  saveNote: professionalApi.applications.saveNote.handler(({ context, input }) => saveNote(context, input)),
};
