const PLACEHOLDER = '<replaced>';
const NESTING_DEPTH = 20_000;

const NUMBERS = ['-1', '0', '1.5', '5e-324', '2147483648', '9007199254740993', '1e308', '1e999'];
const TEXTS = [
  '',
  'a\0b',
  'a'.repeat(11_000),
  `'"\\%{,}`,
  '__proto__',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999999999Z',
  '+275760-09-13T00:00:00.001Z',
  '00000000-0000-0000-0000-000000000000',
  '::1%lo',
];

/** As JSON text, because `JSON.stringify` can produce neither `1e999` nor this depth. */
const JSON_VALUES = [
  ...NUMBERS,
  ...[...TEXTS, 'a\ud83db', null, true, [], {}].map((value) => JSON.stringify(value)),
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`,
];

/** Percent-encoded. The last two are a lone surrogate and a truncated character. */
export const URL_VALUES = [...NUMBERS, ...TEXTS.map(encodeURIComponent), '%ED%A0%BD', '%E0%A4'];

/** Returns one copy of `value` for each of its nodes, with a placeholder in place of that node. */
function listTemplates(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [PLACEHOLDER];
  const copies = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map((template) =>
      Object.assign(structuredClone(value), { [key]: template }),
    ),
  );
  return [PLACEHOLDER, ...copies];
}

/** Returns the JSON of `validInput` with each field, and the whole, replaced by each invalid value. */
export function listJsonVariants(validInput: object) {
  return listTemplates(validInput).flatMap((template) =>
    JSON_VALUES.map((text) => JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => text)),
  );
}
