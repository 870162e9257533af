export type MessageParamList = {
  /** Opens at `messageId`, or else at the first unread message. */
  Conversation: { conversationId: string; messageId?: string };
  ForwardMessage: { conversationId: string; messageId: string };
};
