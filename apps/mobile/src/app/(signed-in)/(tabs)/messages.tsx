export { ConversationsScreen as default } from '../../../features/conversations/conversations-screen';
