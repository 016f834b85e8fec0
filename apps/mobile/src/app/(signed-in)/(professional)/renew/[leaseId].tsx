export { RenewalScreen as default } from '../../../../features/leases/renewal-screen';
