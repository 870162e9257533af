import type { Profile } from '@all-one/protocol';
import {
  createDirectConversation,
  createMessage,
} from '../src/features/conversations/conversation.fixtures';
import { getDisplayName } from '../src/features/users/display-name';
import { mockRoute } from './fake-api';
import type { AccountData } from './mock-account';
import { pressButton } from './press-button';
import { renderSignedInApp } from './render-app';

/** Launches the signed-in app, and opens the profile of `peer` from their direct conversation. */
export async function renderPublicProfile(
  peer: Profile,
  accountData?: AccountData,
  createProfileResponse: () => unknown = () => peer,
) {
  const conversation = createDirectConversation(peer);
  const app = await renderSignedInApp({
    conversations: [conversation],
    messages: [createMessage(conversation, peer, 'Hello')],
    ...accountData,
  });
  mockRoute(`GET /v1/users/${peer.id}`, createProfileResponse);
  await pressButton(new RegExp(`^${getDisplayName(peer)}`));
  await pressButton('Chat info');
  return app;
}
