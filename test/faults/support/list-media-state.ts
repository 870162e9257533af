import type { TestServer } from '@all-one/test-support/test-server';

/** Lists every row that makes someone ring, be busy or hold a speaker lock. */
export function listMediaState(server: TestServer) {
  return server.queryRows(`
    SELECT 'call' AS type, id FROM calls WHERE ended_at IS NULL
    UNION ALL SELECT state, user_id FROM call_participants WHERE state IN ('ringing', 'joined')
    UNION ALL SELECT 'speaker', user_id FROM active_speakers
    UNION ALL SELECT 'sip_session', id FROM sip_sessions`);
}
