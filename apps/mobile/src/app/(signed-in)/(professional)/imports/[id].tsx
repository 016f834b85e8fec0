export { ImportReportScreen as default } from '../../../../features/imports/import-report-screen';
