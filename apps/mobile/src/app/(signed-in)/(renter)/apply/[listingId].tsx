export { ApplyScreen as default } from '../../../../features/applications/form/apply-screen';
