export { ReportIssueScreen as default } from '../../../../features/conversations/report-issue-screen';
