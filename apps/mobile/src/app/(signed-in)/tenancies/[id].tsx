export { TenancyScreen as default } from '../../../features/tenancies/tenancy-screen';
