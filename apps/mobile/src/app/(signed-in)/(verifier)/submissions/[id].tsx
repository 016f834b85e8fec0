export { SubmissionScreen as default } from '../../../../features/moderation/submission-screen';
