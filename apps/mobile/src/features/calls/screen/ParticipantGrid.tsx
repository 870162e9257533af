import { findConversationProfile } from '@all-one/client';
import type { Conversation } from '@all-one/protocol';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BAR_LINE_PROPS, Text } from '../../../ui/Text';
import { MAX_BAR_FONT_SCALE, SIZES } from '../../../ui/theme';
import type { Participant } from '../call-participants';
import { ParticipantTile } from './ParticipantTile';
import { getTileLayout, getTileMetrics } from './tile-layout';

const TILE_GAP = 8;
/** The grid's approximate part of the window's height, until it is measured. */
const INITIAL_HEIGHT_FRACTION = 0.63;

interface ParticipantGridProps {
  conversation: Conversation;
  currentUserId: string;
  participants: Participant[];
}

/** Divides its height equally among the rows, so it never scrolls and no status resizes a tile. */
export function ParticipantGrid({
  conversation,
  currentUserId,
  participants,
}: ParticipantGridProps): ReactElement {
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight * INITIAL_HEIGHT_FRACTION);
  const { rows, hiddenCount } = getTileLayout(participants);
  const tileHeight = (height + TILE_GAP) / rows.length - TILE_GAP;
  const metrics = getTileMetrics(tileHeight, Math.min(fontScale, MAX_BAR_FONT_SCALE));
  return (
    <View style={styles.container}>
      <View style={styles.grid} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(({ userId, status }) => (
              <ParticipantTile
                {...metrics}
                key={userId}
                profile={findConversationProfile(conversation, userId)}
                isCurrentUser={userId === currentUserId}
                status={status}
              />
            ))}
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Text {...BAR_LINE_PROPS} variant="footnote" color="secondaryText" align="center">
          Ringing {hiddenCount} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: TILE_GAP, paddingHorizontal: SIZES.screenMargin, paddingTop: 8 },
  grid: { flex: 1, gap: TILE_GAP },
  row: { flex: 1, flexDirection: 'row', gap: TILE_GAP },
});
