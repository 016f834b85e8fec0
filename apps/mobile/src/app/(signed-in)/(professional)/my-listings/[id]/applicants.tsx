export { ApplicantsScreen as default } from '../../../../../features/applications/review/applicants-screen';
