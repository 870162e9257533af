// The package has no types. Only message.ts imports it, and validates what it returns.
declare module 'sip' {
  export function parse(text: string): { headers: object } | undefined;
  export function stringify(message: object): string;
}
