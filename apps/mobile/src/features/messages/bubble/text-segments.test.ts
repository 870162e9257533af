import { splitTextAtLinks } from './text-segments';

it.each([
  ['See https://example.org/a?b=1.', ['https://example.org/a?b=1']],
  ['(example.org) or Www.example.com', ['https://example.org', 'https://Www.example.com']],
  ['Write to maya@example.org', ['mailto:maya@example.org']],
  ['file:///photos/1.jpg ftp://example.org javascript:alert(1)', []],
])('finds the safe links of "%s"', (text, expectedUrls) => {
  expect(splitTextAtLinks(text).flatMap((segment) => segment.url ?? [])).toEqual(expectedUrls);
});

it('keeps all text around links', () => {
  const text = '🎉 example.org\nand example.com!';

  expect(
    splitTextAtLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});
