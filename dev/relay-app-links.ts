import type { FastifyInstance } from 'fastify';

const APP_LINK_PATTERN = /allone:\S+/;

function renderRelayScript(url: string): string {
  return `<script>
  const url = ${JSON.stringify(url)};
  const preview = opener ?? parent;
  if (preview === window) location.assign(url);
  else preview.postMessage(url, '*');
</script>`;
}

/**
 * A browser has no handler for `allone://`, so a page that redirects to such a link posts it to the
 * preview that embeds or opened the page. On a phone, the page still redirects.
 */
export function relayAppLinks(app: FastifyInstance): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    const [url] = APP_LINK_PATTERN.exec(String(reply.getHeader('refresh'))) ?? [];
    const isPageRequest = request.headers.accept?.includes('text/html');
    if (!url || !isPageRequest) return done(null, payload);
    reply.removeHeader('refresh').removeHeader('content-security-policy');
    done(null, String(payload) + renderRelayScript(url));
  });
}
