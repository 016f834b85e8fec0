export { ArrearsScreen as default } from '../../../features/tenancies/dashboard/arrears-screen';
