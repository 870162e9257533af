import { CONTACTS } from '../conversations/conversation.fixtures';
import { filterContacts } from './filter-contacts';

it.each([
  [' LÍND  maya ', ['Maya Lind']],
  ['2648-01 15', ['Sam Weber']],
  ['7301', ['Elena Rossi']],
  ['-', []],
])('filters by %j', (query, expectedNames) => {
  expect(filterContacts(CONTACTS, query).map((contact) => contact.displayName)).toEqual(
    expectedNames,
  );
});
