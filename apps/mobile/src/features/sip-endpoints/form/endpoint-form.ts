import {
  allowedIpsSchema,
  createSipEndpointRequestSchema,
  MAX_ALLOWED_IPS,
  normalizeAllowedIp,
  splitAllowedIps,
  type CreateSipEndpointRequest,
} from '@all-one/protocol';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const MAX_QUOTED_ENTRY_LENGTH = 45;

export type EndpointFormValues = Record<keyof CreateSipEndpointRequest, string>;
export type EndpointForm = UseFormReturn<EndpointFormValues, unknown, CreateSipEndpointRequest>;

/** With `savedIps`, the form requires at least one address, and appends the typed ones to them. */
export function useEndpointForm(
  defaultValues: EndpointFormValues,
  savedIps?: string[],
): EndpointForm {
  const schema = createSipEndpointRequestSchema.extend({
    allowedIps: z
      .string()
      .transform(splitAllowedIps)
      .refine((typedIps) => !savedIps || typedIps.length > 0)
      .transform((typedIps) => [...(savedIps ?? []), ...typedIps])
      .pipe(allowedIpsSchema),
  });
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/** Says why the schema has refused `text`. */
export function getAllowedIpsMessage(text: string): string {
  const entries = splitAllowedIps(text);
  if (entries.length === 0) return 'Enter an address or range';
  const invalidEntry = entries.find((entry) => normalizeAllowedIp(entry) === null);
  if (invalidEntry === undefined) {
    return `Use up to ${MAX_ALLOWED_IPS} addresses or ranges per endpoint`;
  }
  const quotedEntry = Array.from(invalidEntry).slice(0, MAX_QUOTED_ENTRY_LENGTH).join('');
  return `"${quotedEntry}" isn't an IP address or range. Use a form like 203.0.113.7 or 203.0.113.0/28.`;
}
