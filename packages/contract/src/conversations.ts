import { Conversation, Message } from '@rental/domain/conversations';

export const routes = {};

export const collections = { conversations: Conversation, messages: Message };

export const errorStatuses = {};
