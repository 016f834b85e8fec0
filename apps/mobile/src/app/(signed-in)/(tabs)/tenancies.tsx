export { TenanciesScreen as default } from '../../../features/tenancies/tenancies-screen';
