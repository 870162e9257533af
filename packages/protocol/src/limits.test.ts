import { expect, it } from 'vitest';
import { emailSchema } from './auth';
import { MAX_EMAIL_LENGTH, MAX_REPORT_DETAILS_LENGTH } from './limits';
import { reportRequestSchema } from './reports';

it.each([
  [MAX_EMAIL_LENGTH, true],
  [MAX_EMAIL_LENGTH + 1, false],
])('parses an email address of %i characters with success=%s', (length, success) => {
  expect(emailSchema.safeParse('@example.com'.padStart(length, 'a'))).toMatchObject({ success });
});

it.each([
  [MAX_REPORT_DETAILS_LENGTH, true],
  [MAX_REPORT_DETAILS_LENGTH + 1, false],
])('parses report details of %i code points with success=%s', (length, success) => {
  expect(reportRequestSchema.shape.details.safeParse('😀'.repeat(length))).toMatchObject({
    success,
  });
});
