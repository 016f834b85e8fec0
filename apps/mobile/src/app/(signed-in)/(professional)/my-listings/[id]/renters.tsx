export { MatchingRentersScreen as default } from '../../../../../features/invitations/matching-renters-screen';
