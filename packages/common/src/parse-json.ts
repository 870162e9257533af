import type { z } from 'zod';

/** Returns null if `text` is not JSON that matches `schema`. */
export function parseJson<Output>(schema: z.ZodType<Output>, text: string): Output | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
