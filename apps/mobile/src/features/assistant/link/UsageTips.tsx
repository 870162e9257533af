import {
  MAX_ASSISTANT_SPEECH_DURATION_MS,
  MAX_ASSISTANT_TEXT_LENGTH,
  SECOND_MS,
} from '@all-one/protocol';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { Section } from '../../../ui/Section';
import { PRIVACY_NOTE } from './privacy-note';

export function UsageTips(): ReactElement {
  return (
    <Section title="In your Assistant chat" footer={PRIVACY_NOTE}>
      <ListRow
        title="Hold to talk"
        subtitle={`Up to ${MAX_ASSISTANT_SPEECH_DURATION_MS / SECOND_MS} seconds, in English`}
        icon={Mic}
        iconGradient="orange"
      />
      <ListRow
        title="Or type"
        subtitle={`Up to ${MAX_ASSISTANT_TEXT_LENGTH} characters`}
        icon={Keyboard}
        iconGradient="teal"
      />
      <ListRow
        title="Listen or read"
        subtitle="Replies play aloud, with a transcript"
        icon={Volume2}
        iconGradient="pink"
      />
    </Section>
  );
}
