import {
  PHONE_NUMBER_LENGTH,
  MINUTE_MS,
  SIP_FAILURE_THRESHOLD,
  SIP_FAILURE_WINDOW_MS,
  type SipEndpointDetail,
} from '@all-one/protocol';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { RowContainer } from '../../../ui/RowContainer';
import { Section } from '../../../ui/Section';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { Text } from '../../../ui/Text';
import { EndpointRow } from '../EndpointRow';
import { NotConfiguredNotice } from '../NotConfigured';
import { AddressSection, type AddressSectionProps } from './AddressSection';
import { AttemptRow, type AttemptRowProps } from './AttemptRow';
import { CredentialSection, type CredentialSectionProps } from './CredentialSection';

const FAILING_DESCRIPTION = `It sent ${SIP_FAILURE_THRESHOLD} wrong passwords within ${SIP_FAILURE_WINDOW_MS / MINUTE_MS} minutes. It works again as soon as it sends the right one.`;

export interface EndpointSectionsProps
  extends CredentialSectionProps, AddressSectionProps, Omit<AttemptRowProps, 'attempt'> {
  endpoint: SipEndpointDetail;
  /** Why the last fetch failed. */
  error?: string;
  onDisable: () => void;
  onEnable: () => void;
  onDelete: () => void;
}

export function EndpointSections(props: EndpointSectionsProps): ReactElement {
  const { endpoint, error } = props;
  const { state, sipDomain, attempts } = endpoint;
  return (
    <FormScrollView>
      {error !== undefined && <StaleDataNotice error={error} />}
      <Card>
        <EndpointRow endpoint={endpoint} startOfTodayMs={props.startOfTodayMs} />
      </Card>
      {sipDomain === null && <NotConfiguredNotice />}
      {state === 'failing' && (
        <Notice icon={KeyRound} title="Check its password" description={FAILING_DESCRIPTION} />
      )}
      <CredentialSection {...props} />
      <AddressSection {...props} />
      {sipDomain !== null && (
        <Section title="To call someone, dial">
          <RowContainer>
            <Text style={styles.dialFormat}>
              <Text weight="semibold" color="accent">
                {PHONE_NUMBER_LENGTH}-digit number
              </Text>
              @{sipDomain}
            </Text>
          </RowContainer>
        </Section>
      )}
      <Section title="Recent attempts">
        {attempts.map((attempt) => (
          <AttemptRow {...props} key={attempt.id} attempt={attempt} />
        ))}
        {attempts.length === 0 && (
          <ListRow
            title="Nothing so far"
            subtitle="If the phone has tried to connect, check its server and username."
          />
        )}
      </Section>
      <Section>
        {state === 'disabled' ? (
          <ListRow title="Enable" tone="accent" onPress={props.onEnable} />
        ) : (
          <ListRow title="Disable" onPress={props.onDisable} />
        )}
        <ListRow title="Delete" tone="destructive" onPress={props.onDelete} />
      </Section>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  dialFormat: { flex: 1 },
});
