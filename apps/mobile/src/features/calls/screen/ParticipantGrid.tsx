import { findConversationProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
import type { Participant } from '../call-participants';
import { ParticipantTile } from './ParticipantTile';
import { getTileLayout } from './tile-layout';

const MAX_AVATAR_SIZE = 88;
/** The system bars, the call's header and its buttons. */
const RESERVED_HEIGHT = 300;
/** The part of the grid's height that the avatars of one column take together. */
const AVATAR_HEIGHT_FRACTION = 0.33;
/** Two lines and the tile's padding. Every row has room for them, so a status resizes none. */
const CAPTION_HEIGHT = 56;

interface ParticipantGridProps {
  conversation: Conversation;
  currentUserId: string;
  participants: Participant[];
}

export function ParticipantGrid({
  conversation,
  currentUserId,
  participants,
}: ParticipantGridProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const { rows, hiddenCount } = getTileLayout(participants);
  const gridHeight = height - RESERVED_HEIGHT;
  const fittingSize = Math.round((gridHeight * AVATAR_HEIGHT_FRACTION) / rows.length);
  const avatarSize = Math.min(fittingSize, MAX_AVATAR_SIZE);
  const minHeight = avatarSize + CAPTION_HEIGHT * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.grid}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { minHeight }]}>
          {row.map(({ userId, status }) => (
            <ParticipantTile
              key={userId}
              profile={findConversationProfile(conversation, userId)}
              isCurrentUser={userId === currentUserId}
              status={status}
              avatarSize={avatarSize}
            />
          ))}
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="footnote" color="secondaryText" align="center">
          Ringing {hiddenCount} more
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, gap: 10, paddingHorizontal: SIZES.screenMargin, paddingTop: 14 },
  row: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', gap: 10 },
});
