import type { FastifyReply } from 'fastify';
import type { CallbackFailure, CallbackResult } from './handle-callback';

const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'",
  'referrer-policy': 'no-referrer',
};

const FAILURE_TITLES: Record<CallbackFailure, string> = {
  denied: "Access wasn't allowed",
  timed_out: 'This sign-in took too long',
  failed: "Alexa couldn't be connected",
  unknown_state: 'This sign-in has ended',
};

function renderPage(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="en">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>All One Messenger</title>
  <style>
    body { max-width: 320px; margin: 30vh auto 0; padding: 0 32px; text-align: center; }
    body { font: 16px/22px system-ui, sans-serif; }
    h1 { margin: 0 0 8px; font-size: 22px; line-height: 28px; }
    p { margin: 0; opacity: 0.7; }
    a { display: block; margin: 24px 0; padding: 15px; border-radius: 16px; font-weight: 600; }
    a { background: #3450e0; color: white; text-decoration: none; }
  </style>
  <h1>${title}</h1>
  ${contentHtml}
</html>`;
}

function renderRedirectPage(appUrl: string): string {
  return renderPage(
    'Finish in the app',
    `<p>Alexa connects when All One Messenger opens.</p>
  <a href="${appUrl}">Open All One Messenger</a>
  <p>Did someone send you this sign-in? Close this page, and don't give them its address.</p>`,
  );
}

/** Sends the last page of the sign-in. It repeats no text from the request. */
export function sendCallbackPage(reply: FastifyReply, result: CallbackResult): FastifyReply {
  reply.headers(PAGE_HEADERS);
  if ('appUrl' in result) {
    // A browser may refuse to open an app without a tap. Status 302 would leave nothing to tap.
    return reply
      .header('refresh', `0; url=${result.appUrl}`)
      .send(renderRedirectPage(result.appUrl));
  }
  const title = FAILURE_TITLES[result.failure];
  return reply
    .code(result.failure === 'unknown_state' ? 400 : 200)
    .send(renderPage(title, '<p>Go back to All One Messenger to continue.</p>'));
}
