import { findContactLink, formatContactLink } from './contact-link';

const LINK = { phoneNumber: '48210937', serverUrl: 'https://chat.example.org' };

it.each([
  'https://chat.example.org',
  'https://example.org:8443/messenger',
  'http://192.168.1.20:3000',
  'http://[::1]',
])('reads back a link for the server %s', (serverUrl) => {
  const link = { ...LINK, serverUrl };

  expect(findContactLink(formatContactLink(link))).toEqual(link);
});

it.each([
  'Add me!\nallone://contact/48210937?server=chat.example.org',
  'Add me (allone://contact/48210937?server=chat.example.org).',
  'Allone://contact/48210937?server=Chat.Example.org',
  'allone://contact/48210937?server=chat.example.org&source=mail',
])('finds the link in %j', (text) => {
  expect(findContactLink(text)).toEqual(LINK);
});

it.each([
  '',
  '48210937',
  'https://chat.example.org/contact/48210937?server=chat.example.org',
  'allone://contact/48210937',
  'allone://contact/482109371?server=chat.example.org',
  'allone://contact/48210937?server=%E0%A4%A',
  'allone://contact/48210937?server=ftp%3A%2F%2Fexample.org',
])('finds no link in %j', (text) => {
  expect(findContactLink(text)).toBeNull();
});
