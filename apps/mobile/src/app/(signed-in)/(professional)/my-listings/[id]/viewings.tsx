export { SlotsScreen as default } from '../../../../../features/viewings/slots-screen';
