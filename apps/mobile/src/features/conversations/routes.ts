export type ConversationParamList = {
  NewConversation: undefined;
  NewGroupMembers: undefined;
  /** `memberIds` excludes the signed-in user. */
  NewGroupDetails: { memberIds: string[] };
  GroupInfo: { conversationId: string };
  EditGroup: { conversationId: string };
  AddGroupMembers: { conversationId: string };
};
