export { LeaseScreen as default } from '../../../features/leases/lease-screen';
