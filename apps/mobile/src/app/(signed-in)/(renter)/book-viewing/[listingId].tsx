export { BookViewingScreen as default } from '../../../../features/viewings/book-viewing-screen';
