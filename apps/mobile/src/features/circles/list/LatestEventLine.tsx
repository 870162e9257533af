import { type CircleEvent, getCircleEventText } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconNote } from '../../../ui/IconNote';
import { createThemedStyles } from '../../../ui/theme';
import { formatActivityTime } from '../../../ui/time-format';
import { CIRCLE_EVENT_ICONS } from '../circle-event-icons';

interface LatestEventLineProps {
  event: CircleEvent;
  startOfTodayMs: number;
}

export function LatestEventLine({ event, startOfTodayMs }: LatestEventLineProps): ReactElement {
  const styles = useStyles();
  const time = formatActivityTime(event.createdAt, startOfTodayMs);
  return (
    <View style={styles.line}>
      <IconNote
        icon={CIRCLE_EVENT_ICONS[event.type].icon}
        text={`${getCircleEventText(event)} · ${time}`}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    paddingTop: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
}));
