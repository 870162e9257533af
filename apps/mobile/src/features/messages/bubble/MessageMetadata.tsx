import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import type { ColorName } from '../../../ui/theme';
import type { MessageProps } from '../message-context';
import { CountdownBadge } from './CountdownBadge';
import { getTimeLabel, hasStatusIcon, STATUS_ICONS, STATUS_LABELS } from './metadata-text';
import { useMetadataScale } from './use-metadata-scale';

interface MessageMetadataProps extends MessageProps {
  color: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** The countdown, time and ticks. `getMetadataSpacer` must reserve the width of each part. */
export function MessageMetadata({ message, color, style }: MessageMetadataProps): ReactElement {
  const { ttlSeconds, expiresAt, status } = message;
  const scale = useMetadataScale();
  return (
    <View style={[styles.metadata, style]}>
      {ttlSeconds !== null && (
        <CountdownBadge ttlSeconds={ttlSeconds} expiresAt={expiresAt} color={color} />
      )}
      <Text variant="metadata" color={color}>
        {ttlSeconds !== null && '· '}
        {getTimeLabel(message)}
      </Text>
      {hasStatusIcon(message) && (
        <Icon
          icon={STATUS_ICONS[status]}
          label={STATUS_LABELS[status]}
          color={color}
          size={14 * scale}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: 3 },
});
