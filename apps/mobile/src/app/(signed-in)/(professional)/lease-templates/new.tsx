export { NewTemplateScreen as default } from '../../../../features/leases/templates/template-screen';
