import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_MULTIPART_SIZE_BYTES, MultipartParser } from './multipart-parser';

const CONTENT_TYPE = 'multipart/related; boundary=edge; type=application/json';
const JSON_PART = 'Content-Type: application/json; charset=UTF-8\r\n\r\n{}';
const BODY = `--edge\r\n${JSON_PART}\r\n--edge--\r\n`;
const EXPECTED_PARTS = [{ contentType: 'application/json', content: Buffer.from('{}') }];

it.each([
  ['a plain body', BODY],
  ['a leading CRLF', `\r\n${BODY}`],
  ['a duplicate boundary', `--edge\r\n${BODY}`],
  ['a duplicate boundary after a blank line', `--edge\r\n\r\n${BODY}`],
  ['a body that is still open', `--edge\r\n${JSON_PART}\r\n--edge`],
  ['header names in lower case', BODY.toLowerCase()],
])('parses %s', (_name, body) => {
  expect(new MultipartParser(CONTENT_TYPE).parseChunk(Buffer.from(body))).toEqual(EXPECTED_PARTS);
});

it('accepts a quoted boundary', () => {
  const parser = new MultipartParser('multipart/related; type="application/json"; boundary="edge"');

  expect(parser.parseChunk(Buffer.from(BODY))).toEqual(EXPECTED_PARTS);
});

it('returns binary content intact for any chunk size', () => {
  const property = fc.property(
    fc.uint8Array(),
    fc.integer({ min: 1, max: 40 }),
    (bytes, chunkSize) => {
      const body = Buffer.concat([
        Buffer.from('--edge\r\nContent-ID: <audio>\r\n\r\n'),
        bytes,
        Buffer.from('\r\n--edge--'),
      ]);
      const parser = new MultipartParser(CONTENT_TYPE);

      const parts = Array.from({ length: Math.ceil(body.length / chunkSize) }, (_, index) =>
        parser.parseChunk(body.subarray(index * chunkSize, (index + 1) * chunkSize)),
      );

      expect(parts.flat()).toEqual([{ contentId: 'audio', content: Buffer.from(bytes) }]);
    },
  );
  fc.assert(property, { seed: 1 });
});

it('refuses a content type that is not multipart', () => {
  expect(() => new MultipartParser('text/html')).toThrow('contentType=text/html');
});

it('refuses a body past the size limit', () => {
  const parser = new MultipartParser(CONTENT_TYPE);

  expect(() => parser.parseChunk(Buffer.alloc(MAX_MULTIPART_SIZE_BYTES + 1))).toThrow('exceeds');
});
