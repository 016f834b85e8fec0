export { UpcomingViewingsScreen as default } from '../../features/viewings/upcoming-viewings-screen';
