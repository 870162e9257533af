import type { AssistantStatus } from '@all-one/protocol';

export const LINK_STATE_LABELS = {
  linked: 'Connected',
  expired: 'Expired',
  unlinked: 'Not connected',
  notConfigured: 'Not set up',
};

export type LinkState = keyof typeof LINK_STATE_LABELS;

export function getLinkState({ isConfigured, link }: AssistantStatus): LinkState {
  if (!isConfigured) return 'notConfigured';
  return link?.state ?? 'unlinked';
}
