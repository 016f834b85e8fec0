export { MarkedListingsScreen as default } from '../../../features/matches/marked-listings-screen';
