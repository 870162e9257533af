import { PHONE_NUMBER_LENGTH, phoneNumberSchema } from '@all-one/protocol';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { FormScrollView } from '../../../ui/FormScrollView';
import { InlineError } from '../../../ui/InlineError';
import { NoResults } from '../../../ui/NoResults';
import { formatPhoneNumber } from '../../users/phone-number';
import { PromptCard } from './PromptCard';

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
    <FormScrollView contentStyle={styles.content}>
      <PromptCard
        icon={UserRoundPlus}
        title="Not in your contacts"
        description="Add this number to start a chat."
      >
        {props.addNumberError !== undefined && <InlineError message={props.addNumberError} />}
        <Button
          label={`Add ${formatPhoneNumber(phoneNumber)}`}
          isLoading={props.isAddingNumber}
          onPress={() => props.onAddNumber(phoneNumber)}
        />
      </PromptCard>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0 },
});
