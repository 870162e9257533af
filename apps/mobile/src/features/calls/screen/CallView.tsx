import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalLayerHost } from '../../../ui/ModalLayerHost';
import { ColorSchemeContext } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/use-announcement';
import { CallBackground } from './CallBackground';
import { CallControls, type CallControlsProps } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallSummary } from './CallSummary';
import { GroupCall } from './GroupCall';

export interface CallViewProps extends CallControlsProps {
  onInvite: (userId: string) => void;
}

/** Dark in both themes. Its own ModalLayerHost makes its sheets dark too. */
export function CallView(props: CallViewProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const { status, statusText } = props.call;
  useAnnouncement(status === 'live' ? 'Call connected' : statusText);
  return (
    <ColorSchemeContext value="dark">
      <StatusBar style="light" />
      <CallBackground />
      <ModalLayerHost>
        <View style={[styles.content, { paddingTop: top, paddingBottom: bottom }]}>
          <Content {...props} />
          <CallControls {...props} />
        </View>
      </ModalLayerHost>
    </ColorSchemeContext>
  );
}

function Content({ call, onInvite, onClose }: CallViewProps): ReactElement {
  const { conversation, status } = call;
  const isInCall = status !== 'incoming' && status !== 'ended';
  if (isInCall && conversation?.type === 'group') {
    return (
      <GroupCall call={call} conversation={conversation} onInvite={onInvite} onMinimize={onClose} />
    );
  }
  return (
    <>
      <CallHeader onMinimize={isInCall ? onClose : undefined} />
      <CallSummary call={call} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
