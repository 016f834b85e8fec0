export { ListingConversationScreen as default } from '../../../features/conversations/thread/listing-conversation-screen';
