import Asterisk from 'lucide-react-native/icons/asterisk';
import Building2 from 'lucide-react-native/icons/building-2';
import Hash from 'lucide-react-native/icons/hash';
import Radio from 'lucide-react-native/icons/radio';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

export interface NoGroupNumberProps {
  isAssigningNumber: boolean;
  onAssignNumber: () => void;
}

export function NoGroupNumber({
  isOwner,
  isAssigningNumber,
  onAssignNumber,
}: NoGroupNumberProps & { isOwner: boolean }): ReactElement {
  const nextStep = isOwner ? 'You choose which phones.' : "Ask the group's owner to get one.";
  return (
    <EmptyState
      icon={Building2}
      satelliteIcons={[Radio, UsersRound, Asterisk]}
      title="Talk from a desk phone"
      description={`With a group number, members' desk phones can dial in to the walkie-talkie. ${nextStep}`}
    >
      {isOwner && (
        <Button
          label="Get a group number"
          icon={Hash}
          isLoading={isAssigningNumber}
          onPress={onAssignNumber}
        />
      )}
    </EmptyState>
  );
}
