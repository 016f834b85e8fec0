export { EditListingScreen as default } from '../../../../../features/listings/editor/edit-listing-screen';
