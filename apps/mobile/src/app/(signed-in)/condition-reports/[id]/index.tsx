export { ReportScreen as default } from '../../../../features/inspections/report-screen';
