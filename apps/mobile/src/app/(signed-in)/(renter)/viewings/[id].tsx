export { ViewingScreen as default } from '../../../../features/viewings/viewing-screen';
