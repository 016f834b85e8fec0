export { DepositScreen as default } from '../../../features/tenancies/deposit/deposit-screen';
