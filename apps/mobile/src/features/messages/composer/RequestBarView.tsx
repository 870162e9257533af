import type { Profile } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { getDisplayName } from '../../users/display-name';
import { NoticeBar } from './NoticeBar';

interface RequestBarViewProps {
  inviter: Profile;
  isGroup: boolean;
  onAccept: () => void;
  onBlock: () => void;
  onReport: () => void;
}

export function RequestBarView({
  inviter,
  isGroup,
  onAccept,
  onBlock,
  onReport,
}: RequestBarViewProps): ReactElement {
  const request = isGroup ? 'added you to this group' : "isn't in your contacts";
  const text = `${getDisplayName(inviter)} ${request}. Nobody sees that you've read this until you accept or reply.`;
  const buttonProps = { isCompact: true, style: styles.button };
  return (
    <NoticeBar text={text}>
      <View style={styles.buttons}>
        <Button {...buttonProps} label="Block" variant="destructiveTinted" onPress={onBlock} />
        <Button {...buttonProps} label="Report" variant="destructiveTinted" onPress={onReport} />
        <Button {...buttonProps} label="Accept" onPress={onAccept} />
      </View>
    </NoticeBar>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
