import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { createThemedStyles, RADII, SIZES } from '../../../ui/theme';
import { formatDayAndTime } from '../../../ui/time-format';
import { CountdownBadge } from '../bubble/CountdownBadge';
import { useMessageContext } from '../message-context';
import type { MessageItem } from '../timeline/timeline-items';

export interface ViewerControlsProps {
  currentItem: MessageItem;
  hasDownloadFailed: boolean;
  onRetryDownload: () => void;
  /** Null if the image cannot be shared. */
  onShare: (() => void) | null;
  onClose: () => void;
}

export function ViewerControls(props: ViewerControlsProps): ReactElement {
  const { hasDownloadFailed, onShare } = props;
  const { senderName, message } = props.currentItem;
  const { ttlSeconds, expiresAt } = message;
  const { getServerTime } = useMessageContext();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
        <IconButton icon={X} label="Close" onPress={props.onClose} />
        <View style={styles.text}>
          <Text variant="headline" align="left" {...BAR_LINE_PROPS} directionFrom={senderName}>
            {senderName}
          </Text>
          <Text variant="footnote" color="secondaryOnFill" {...BAR_LINE_PROPS}>
            {formatDayAndTime(message.createdAt, getServerTime())}
          </Text>
        </View>
        {ttlSeconds !== null && (
          <View style={styles.countdown}>
            <CountdownBadge ttlSeconds={ttlSeconds} expiresAt={expiresAt} color="text" />
          </View>
        )}
        {onShare && <IconButton icon={Share} label="Share" onPress={onShare} />}
      </View>
      {(message.body !== null || hasDownloadFailed) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
          {message.body !== null && (
            <Text numberOfLines={4} directionFrom={message.body}>
              {message.body}
            </Text>
          )}
          {hasDownloadFailed && (
            <View style={styles.failure}>
              <Text variant="subhead" color="danger" style={styles.text}>
                Couldn't load the full-size photo.
              </Text>
              <Button label="Retry" variant="tinted" isCompact onPress={props.onRetryDownload} />
            </View>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    backgroundColor: colors.scrim,
  },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    marginRight: 10,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: RADII.control,
    backgroundColor: colors.inputBackground,
  },
  footer: { gap: 8, padding: SIZES.screenMargin, backgroundColor: colors.scrim },
  failure: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
}));
