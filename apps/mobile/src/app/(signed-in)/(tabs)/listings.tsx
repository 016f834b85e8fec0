export { OwnerListingsScreen as default } from '../../../features/listings/owner-listings-screen';
