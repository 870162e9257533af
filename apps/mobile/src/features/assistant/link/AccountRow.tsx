import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../ui/Badge';
import { RowContainer } from '../../../ui/RowContainer';
import { Text } from '../../../ui/Text';
import { AssistantAvatar } from '../AssistantAvatar';
import { LINK_STATE_LABELS } from '../link-state';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

interface AccountRowProps {
  state: 'linked' | 'expired';
  linkedAt: string;
}

export function AccountRow({ state, linkedAt }: AccountRowProps): ReactElement {
  return (
    <RowContainer style={styles.row}>
      <AssistantAvatar size={44} />
      <View style={styles.content}>
        <View>
          <Text variant="headline">Amazon account</Text>
          <Text variant="footnote" color="secondaryText">
            Added {DATE_FORMAT.format(new Date(linkedAt))}
          </Text>
        </View>
        <Badge text={LINK_STATE_LABELS[state]} tone={state === 'linked' ? 'success' : 'warning'} />
      </View>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
});
