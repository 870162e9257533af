import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { Text } from '../../../ui/Text';
import { SIZES } from '../../../ui/theme';
import { SharingIssueNotice, type SharingIssueNoticeProps } from '../sharing/SharingIssueNotice';
import type { MemberSummary } from './member-summaries';
import { type MemberActions, MemberDetails } from './MemberDetails';
import { MemberStatusRow } from './MemberStatusRow';
import { SharingControl, type SharingControlProps } from './SharingControl';

export interface CirclePanelProps {
  summaries: MemberSummary[];
  selectedUserId: string | undefined;
  loadStatus: 'loading' | 'loaded' | 'failed' | 'offline';
  sharingControl: SharingControlProps;
  sharingIssue: SharingIssueNoticeProps | null;
  memberActions: MemberActions;
  onSelectMember: (userId: string | undefined) => void;
  onInvite: () => void;
  onRetry: () => void;
}

/** The user's own sharing and the other members, or the details of the selected one. */
export function CirclePanel(props: CirclePanelProps): ReactElement {
  const { summaries, selectedUserId, loadStatus, sharingControl, sharingIssue, onSelectMember } =
    props;
  const selectedSummary = summaries.find(({ member }) => member.id === selectedUserId);
  const { isPaused } = sharingControl;
  return (
    <>
      <View style={styles.cards}>
        {/* A paused user who opens an SOS needs the switch to see where it came from. */}
        {(!selectedSummary || isPaused) && <SharingControl {...sharingControl} />}
        {!selectedSummary && !isPaused && sharingIssue && <SharingIssueNotice {...sharingIssue} />}
        {(loadStatus === 'failed' || loadStatus === 'offline') && (
          <Notice
            icon={CloudOff}
            title={loadStatus === 'offline' ? "You're offline" : "Couldn't load locations"}
            description="The map may be out of date."
          >
            <Button label="Retry" isCompact onPress={props.onRetry} />
          </Notice>
        )}
      </View>
      {selectedSummary ? (
        <MemberDetails
          {...props.memberActions}
          summary={selectedSummary}
          onClose={() => onSelectMember(undefined)}
        />
      ) : (
        <OtherMembers {...props} />
      )}
    </>
  );
}

function OtherMembers({
  summaries,
  loadStatus,
  onSelectMember,
  onInvite,
}: CirclePanelProps): ReactNode {
  const otherSummaries = summaries.filter((summary) => !summary.isCurrentUser);
  if (otherSummaries.length === 0) {
    return (
      <View style={styles.invitation}>
        <Text variant="subhead" color="secondaryText" align="center">
          Only you so far. People appear here once they accept your invitation.
        </Text>
        <Button label="Invite people" icon={UserRoundPlus} onPress={onInvite} />
      </View>
    );
  }
  if (loadStatus === 'loading') return <PersonListSkeleton rowCount={otherSummaries.length} />;
  return otherSummaries.map((summary) => (
    <MemberStatusRow
      key={summary.member.id}
      summary={summary}
      onPress={() => onSelectMember(summary.member.id)}
    />
  ));
}

const styles = StyleSheet.create({
  cards: { gap: 8, paddingHorizontal: SIZES.screenMargin, paddingBottom: 6 },
  invitation: { gap: 12, paddingHorizontal: SIZES.screenMargin, paddingVertical: 10 },
});
