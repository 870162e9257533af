import { PHONE_NUMBER_LENGTH, phoneNumberSchema } from '@all-one/protocol';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { ActionRow } from '../../../ui/ActionRow';
import { InlineError } from '../../../ui/InlineError';
import { NoResults } from '../../../ui/NoResults';
import { RowContainer } from '../../../ui/RowContainer';
import { formatPhoneNumber } from '../../users/phone-number';

const NO_MATCH_DESCRIPTION = `No contact matches. To add someone new, type their ${PHONE_NUMBER_LENGTH}-digit number.`;

export interface NoMatchingContactProps {
  query: string;
  isAddingNumber: boolean;
  addNumberError?: string;
  onAddNumber: (phoneNumber: string) => void;
}

/** Offers to add `query` if it is a phone number. */
export function NoMatchingContact(props: NoMatchingContactProps): ReactElement {
  const { data: phoneNumber } = phoneNumberSchema.safeParse(props.query);
  if (phoneNumber === undefined) return <NoResults description={NO_MATCH_DESCRIPTION} />;
  return (
    <>
      <ActionRow
        icon={UserRoundPlus}
        title={`Add ${formatPhoneNumber(phoneNumber)}`}
        isLoading={props.isAddingNumber}
        onPress={() => props.onAddNumber(phoneNumber)}
      />
      {props.addNumberError !== undefined && (
        <RowContainer>
          <InlineError message={props.addNumberError} />
        </RowContainer>
      )}
    </>
  );
}
