export { RenewalScreen as default } from '../../../../features/leases/offer/renewal-screen';
