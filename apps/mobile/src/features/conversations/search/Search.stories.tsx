import type { MessageSearchResult } from '@all-one/client';
import type { Conversation, Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import type { Story } from '../../../ui/story';
import {
  ALEX,
  createContact,
  createDirectConversation,
  createGroup,
  createLocalMessage,
  createProfile,
  FAMILY,
  getPastTimestamp,
  JONAS,
  MAYA,
  OMAR,
  TRAIL_CREW,
} from '../conversation.fixtures';
import { LIST_VIEW_PROPS } from '../list/conversation-list.fixtures';
import { ExampleConversationList } from '../list/ExampleConversationList.fixtures';
import type { SearchResults } from './search-items';
import type { Search } from './use-search';

const RESULTS: SearchResults = {
  query: 'cafe',
  conversations: [createGroup(81, 'Café regulars', [ALEX, MAYA, OMAR])],
  contacts: [createContact(createProfile(83, 'Corner Cafe', 'Open from seven'))],
  messages: [
    createResult(createDirectConversation(MAYA), MAYA, 'Café at nine?', 20),
    createResult(
      TRAIL_CREW,
      OMAR,
      'If the rain holds off we can stop at the summit café for soup',
      1500,
    ),
    createResult(FAMILY, ALEX, 'Left my scarf in the cafeteria', 4400),
    createResult(createDirectConversation(JONAS), JONAS, 'נפגשים ב Cafe Noir בשמונה!', 30_000),
  ],
};

function createResult(
  conversation: Conversation,
  sender: Profile,
  body: string,
  ageMinutes: number,
): MessageSearchResult {
  const createdAt = getPastTimestamp(ageMinutes);
  return { conversation, message: createLocalMessage(conversation, sender, body, { createdAt }) };
}

function Example(overrides: Partial<Search>): ReactElement {
  const search = { ...LIST_VIEW_PROPS.search, isOpen: true, query: RESULTS.query, ...overrides };
  return <ExampleConversationList search={search} />;
}

export const Results: Story = () => <Example results={RESULTS} />;

export const NoResults: Story = () => (
  <Example results={{ ...RESULTS, conversations: [], contacts: [], messages: [] }} />
);

export const Failed: Story = () => <Example hasFailed />;
