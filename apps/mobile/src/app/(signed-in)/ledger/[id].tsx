export { LedgerScreen as default } from '../../../features/tenancies/ledger/ledger-screen';
