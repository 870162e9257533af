import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Pressable } from '../../../ui/Pressable';
import { Spinner } from '../../../ui/Spinner';
import { Text } from '../../../ui/Text';
import { createThemedStyles, DURATIONS_MS, MAX_BAR_FONT_SCALE } from '../../../ui/theme';
import { getActionLabel } from '../actions/message-actions';
import { useMessageContext, type ContentProps } from '../message-context';
import { ProgressRing } from '../ProgressRing';
import { MessageImage, type MessageImageProps } from './MessageImage';

const CONTROL_SIZE = 48;
// A cached file is found within the delay, which Reduce Motion would otherwise skip.
const SPINNER_ENTERING_ANIMATION = FadeIn.duration(DURATIONS_MS.fast)
  .delay(DURATIONS_MS.normal)
  .reduceMotion(ReduceMotion.Never);

export interface BubbleImageViewProps extends ContentProps, MessageImageProps {
  uploadProgress: number;
  hasDownloadFailed: boolean;
  onRetryDownload: () => void;
}

export function BubbleImageView(props: BubbleImageViewProps): ReactElement {
  const { message, uploadProgress, hasDownloadFailed } = props;
  const { onAction } = useMessageContext();
  const styles = useStyles();
  const isUploading = message.status === 'sending' && !hasDownloadFailed;
  const isDownloading = props.uri === null && !isUploading && !hasDownloadFailed;
  return (
    <View style={styles.frame}>
      <Pressable
        aria-label={getActionLabel('openImage', message)}
        onPress={() => onAction('openImage', message)}
        onLongPress={props.onLongPress}
        style={StyleSheet.absoluteFill}
      >
        <MessageImage message={message} uri={props.uri} />
      </Pressable>
      {isDownloading && (
        <Animated.View entering={SPINNER_ENTERING_ANIMATION} style={styles.control}>
          <Spinner color="onFill" />
        </Animated.View>
      )}
      {isUploading && (
        <Pressable
          aria-label={getActionLabel('cancelUpload', message)}
          onPress={() => onAction('cancelUpload', message)}
          style={styles.control}
        >
          <View style={styles.ring}>
            <ProgressRing fraction={uploadProgress} size={42} strokeWidth={2.5} color="onFill" />
          </View>
          <Icon icon={X} color="onFill" size={20} />
        </Pressable>
      )}
      {hasDownloadFailed && (
        <Pressable onPress={() => props.onRetryDownload()} style={styles.control}>
          <Icon icon={RotateCw} color="onFill" size={18} />
          <Text
            variant="footnote"
            weight="semibold"
            color="onFill"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            Retry download
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.separator,
  },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    height: CONTROL_SIZE,
    paddingHorizontal: 14,
    borderRadius: CONTROL_SIZE / 2,
    backgroundColor: colors.scrim,
  },
  ring: { position: 'absolute', top: 3, left: 3 },
}));
