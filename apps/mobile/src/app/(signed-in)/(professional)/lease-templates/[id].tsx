export { EditTemplateScreen as default } from '../../../../features/leases/templates/template-screen';
