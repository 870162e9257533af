export const PRIVACY_NOTE =
  'What you say or type to Alexa goes to Amazon. Your other chats never do.';
