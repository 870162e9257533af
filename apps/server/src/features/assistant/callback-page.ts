import type { CallbackResult } from './complete-authorization';

export const CALLBACK_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
  'referrer-policy': 'no-referrer',
};

const TITLES: Record<CallbackResult, string> = {
  linked: 'Alexa is connected',
  denied: "Access wasn't allowed",
  timed_out: 'This sign-in took too long',
  failed: "Alexa couldn't be connected",
  unknown_state: 'This sign-in has ended',
};

/** The last page of the sign-in. It repeats nothing from the request. */
export function renderCallbackPage(result: CallbackResult): string {
  const nextStep = result === 'linked' ? 'ask your first question' : 'continue';
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>All One Messenger</title>
  <style>
    body { margin: 35vh 32px 0; font: 16px/22px system-ui, sans-serif; text-align: center; }
    h1 { margin: 0 0 8px; font-size: 22px; line-height: 28px; }
    p { margin: 0; opacity: 0.7; }
  </style>
  <h1>${TITLES[result]}</h1>
  <p>Go back to All One Messenger to ${nextStep}.</p>
</html>`;
}
