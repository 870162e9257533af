import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../../app/navigation/routes';
import { useSession } from '../../../../session/use-session';
import { MemberPickerView } from './MemberPickerView';
import { useMemberPicker } from './use-member-picker';

export function NewGroupMembersScreen({
  navigation,
}: ScreenProps<'NewGroupMembers'>): ReactElement {
  const { userId } = useSession();
  return (
    <MemberPickerView
      title="New group"
      picker={useMemberPicker([userId])}
      submitLabel="Next"
      onSubmit={(memberIds) => navigation.navigate('NewGroupDetails', { memberIds })}
    />
  );
}
