export { HomeScreen as default } from '../../../features/tenancies/home-screen';
