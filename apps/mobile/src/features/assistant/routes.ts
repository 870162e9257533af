import type { AssistantAuthorization } from '@all-one/protocol';

export type AssistantParamList = {
  AssistantLink: undefined;
  AmazonSignIn: AssistantAuthorization;
};
