import { parseJson } from '@all-one/common';
import { z } from 'zod';
import type { MimePart } from './multipart-parser';

const directiveSchema = z.object({
  header: z.object({
    namespace: z.string(),
    name: z.string(),
    dialogRequestId: z.string().nullish(),
    eventCorrelationToken: z.string().nullish(),
  }),
  payload: z.unknown().optional(),
});
export type Directive = z.infer<typeof directiveSchema>;

const directivePartSchema = z.object({ directive: directiveSchema });

/** Returns the directives called `qualifiedName`, such as `SpeechSynthesizer.Speak`, in order. */
export function listDirectives(parts: MimePart[], qualifiedName: string): Directive[] {
  return parts
    .filter(({ contentType }) => contentType === 'application/json')
    .flatMap(({ content }) => parseJson(directivePartSchema, content.toString())?.directive ?? [])
    .filter(({ header }) => `${header.namespace}.${header.name}` === qualifiedName);
}
