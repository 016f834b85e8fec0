export { PhotoScreen as default } from '../../../../../features/inspections/photo-screen';
