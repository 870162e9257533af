import type { ReactElement } from 'react';
import { TtlSheet, type TtlSheetProps } from './TtlSheet';

/** Changes a conversation's `defaultTtlSeconds`. */
export function ConversationTtlSheet(
  props: Omit<TtlSheetProps, 'title' | 'description'>,
): ReactElement {
  return (
    <TtlSheet
      {...props}
      title="Disappearing messages"
      description="New messages vanish for everyone this long after they're sent."
    />
  );
}
