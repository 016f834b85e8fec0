export { ListingDetailScreen as default } from '../../../features/listings/listing-detail-screen';
