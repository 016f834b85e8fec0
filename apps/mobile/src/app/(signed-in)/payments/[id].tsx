export { PaymentScreen as default } from '../../../features/tenancies/ledger/payment-screen';
