export { ConditionReportScreen as default } from '../../../../features/inspections/report-screen';
