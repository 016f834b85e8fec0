export { SharedDocumentScreen as default } from '../../../features/documents/shared-document-screen';
