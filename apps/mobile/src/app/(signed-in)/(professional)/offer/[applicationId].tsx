export { OfferScreen as default } from '../../../../features/leases/offer/offer-screen';
