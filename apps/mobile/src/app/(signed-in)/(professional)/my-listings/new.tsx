export { NewListingScreen as default } from '../../../../features/listings/editor/new-listing-screen';
