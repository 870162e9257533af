import type { MessageVoice, PlaybackState } from '@all-one/client';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { getBubbleColors } from '../messages/bubble/bubble-style';
import { MessageMetadata } from '../messages/bubble/MessageMetadata';
import type { VoiceContentProps } from '../messages/message-context';
import { SipSourceLine } from '../sip-endpoints/SipSourceLine';
import { PlayButton } from './PlayButton';
import { RateButton } from './RateButton';
import { SeekBar } from './SeekBar';
import { formatElapsedTime, formatVoiceDuration } from './voice-labels';

type Playback = Omit<PlaybackState, 'message'>;

export interface VoiceContentViewProps extends VoiceContentProps {
  /** Null unless this is the player's current message. */
  playback: Playback | null;
  onToggle: () => void;
  onSeek: (positionMs: number) => void;
  onCycleRate: () => void;
}

export function VoiceContentView(props: VoiceContentViewProps): ReactElement {
  const { message, voice, isUnplayed, playback } = props;
  const styles = useStyles();
  const colors = getBubbleColors(message);
  const status = voice.isOnMediaServer ? 'loading' : (playback?.status ?? 'paused');
  // A transcript follows the player, and shows the metadata.
  const hasTranscript = message.body !== null;
  return (
    <View style={[styles.content, hasTranscript && styles.aboveTranscript]}>
      <PlayButton
        status={status}
        isOwn={message.isOwn}
        disabled={voice.isOnMediaServer}
        onPress={() => props.onToggle()}
        onLongPress={props.onLongPress}
      />
      <View style={styles.column}>
        {voice.sipEndpointLabel !== undefined && (
          <SipSourceLine label={voice.sipEndpointLabel} color={colors.secondaryText} />
        )}
        <SeekBar
          waveform={voice.waveform}
          playedFraction={playback && playback.positionMs / voice.durationMs}
          isUnplayed={isUnplayed}
          color={colors.accent}
          onSeek={(fraction) => props.onSeek(fraction * voice.durationMs)}
        />
        <View style={styles.footer}>
          <Text variant="metadata" color={colors.secondaryText} isTabular>
            {getTimeText(voice, playback)}
          </Text>
          {isUnplayed && !playback && <View style={styles.unplayedMark} />}
          {playback && status !== 'failed' && (
            <RateButton rate={playback.rate} isOwn={message.isOwn} onPress={props.onCycleRate} />
          )}
          {!hasTranscript && (
            <MessageMetadata
              message={message}
              color={colors.secondaryText}
              style={styles.metadata}
            />
          )}
        </View>
      </View>
    </View>
  );
}

function getTimeText({ durationMs }: MessageVoice, playback: Playback | null): string {
  if (!playback) return formatVoiceDuration(durationMs);
  return playback.status === 'failed' ? "Couldn't load" : formatElapsedTime(playback.positionMs);
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: 252,
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  aboveTranscript: { marginBottom: -12 },
  column: { flex: 1, gap: 3 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 5 },
  unplayedMark: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent },
  metadata: { marginLeft: 'auto' },
}));
