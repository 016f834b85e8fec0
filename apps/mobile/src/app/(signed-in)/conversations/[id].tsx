export { ConversationScreen as default } from '../../../features/conversations/thread/conversation-screen';
