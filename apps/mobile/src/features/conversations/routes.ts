export type ConversationParamList = {
  NewConversation: undefined;
  GroupInfo: { conversationId: string };
};
