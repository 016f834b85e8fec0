export { TemplatesScreen as default } from '../../../../features/leases/templates/templates-screen';
