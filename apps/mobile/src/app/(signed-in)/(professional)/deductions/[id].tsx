export { DeductionsScreen as default } from '../../../../features/tenancies/deposit/deductions-screen';
