export { ManageListingScreen as default } from '../../../../../features/listings/manage-listing-screen';
