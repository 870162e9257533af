import type { ReactElement } from 'react';
import { AssistantLinkView } from './AssistantLinkView';
import { useAssistantLink } from './use-assistant-link';

export function AssistantLinkScreen(): ReactElement {
  return <AssistantLinkView {...useAssistantLink()} />;
}
