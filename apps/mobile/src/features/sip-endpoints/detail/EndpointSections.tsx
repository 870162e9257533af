import { PHONE_NUMBER_LENGTH, type SipEndpointDetail } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../ui/Card';
import { FormScrollView } from '../../../ui/FormScrollView';
import { ListRow } from '../../../ui/ListRow';
import { RowContainer } from '../../../ui/RowContainer';
import { Section } from '../../../ui/Section';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { Text } from '../../../ui/Text';
import { EndpointRow } from '../EndpointRow';
import { AddressSection, type AddressSectionProps } from './AddressSection';
import type { AttemptRowProps } from './AttemptRow';
import { AttemptSection } from './AttemptSection';
import { CredentialSection, type CredentialSectionProps } from './CredentialSection';
import { EndpointNotice, type EndpointNoticeProps } from './EndpointNotice';

export interface EndpointSectionsProps
  extends
    EndpointNoticeProps,
    CredentialSectionProps,
    AddressSectionProps,
    Omit<AttemptRowProps, 'attempt'> {
  endpoint: SipEndpointDetail;
  /** Why the last fetch failed. */
  error?: string;
  onDisable: () => void;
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
      <EndpointNotice {...props} />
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
      <AttemptSection {...props} attempts={attempts} />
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
