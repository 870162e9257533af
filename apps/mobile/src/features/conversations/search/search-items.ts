import type { MessageSearchResult } from '@all-one/client';
import type { Contact, Conversation } from '@all-one/protocol';

export interface SearchResults {
  /** The query that gave these results. The search field can be a keystroke ahead of it. */
  query: string;
  conversations: Conversation[];
  /** Excludes the contacts whose direct conversation is in `conversations`. */
  contacts: Contact[];
  messages: MessageSearchResult[];
}

export type SearchItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'conversation'; conversation: Conversation }
  | { type: 'contact'; contact: Contact }
  | { type: 'message'; result: MessageSearchResult }
);

/** Flattens `results` into the rows of one list, with a heading above each kind. */
export function listSearchItems({
  conversations,
  contacts,
  messages,
}: SearchResults): SearchItem[] {
  return [
    ...addHeading(
      'Chats',
      conversations.map((item) => ({ type: 'conversation', key: item.id, conversation: item })),
    ),
    ...addHeading(
      'Contacts',
      contacts.map((contact) => ({ type: 'contact', key: contact.id, contact })),
    ),
    ...addHeading(
      'Messages',
      messages.map((result) => ({ type: 'message', key: result.message.id, result })),
    ),
  ];
}

function addHeading(title: string, items: SearchItem[]): SearchItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: title, title }, ...items];
}
