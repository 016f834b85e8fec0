export { NewApplicationsScreen as default } from '../../../features/applications/review/new-applications-screen';
