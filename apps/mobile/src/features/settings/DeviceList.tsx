import type { Device } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { FormScrollView } from '../../ui/FormScrollView';
import { InlineError } from '../../ui/InlineError';
import { PersonListSkeleton } from '../../ui/PersonListSkeleton';
import { RowContainer } from '../../ui/RowContainer';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { SIZES } from '../../ui/theme';
import { DeviceRow } from './DeviceRow';

const SKELETON_ROW = <PersonListSkeleton rowCount={1} avatarSize={30} rowHeight={76} />;

export interface DeviceListProps {
  /** Undefined while loading. */
  devices: Device[] | undefined;
  /** Why the last fetch failed. */
  error?: string;
  nowMs: number;
  onRevoke: (device: Device) => void;
}

export function DeviceList({ devices, error, ...rowProps }: DeviceListProps): ReactElement {
  const currentDevice = devices?.find((device) => device.isCurrent);
  const otherDevices = devices?.filter((device) => !device.isCurrent);
  return (
    <FormScrollView>
      {error !== undefined && (
        <Card style={styles.error}>
          <InlineError message={`This list may be out of date. ${error}`} />
        </Card>
      )}
      <Section title="This device">
        {currentDevice ? <DeviceRow device={currentDevice} {...rowProps} /> : SKELETON_ROW}
      </Section>
      <Section
        title="Other devices"
        footer="To add a device, sign in on it with your email address. Sign out any that you don't recognize."
      >
        {!otherDevices && SKELETON_ROW}
        {otherDevices?.map((device) => (
          <DeviceRow key={device.id} device={device} {...rowProps} />
        ))}
        {otherDevices?.length === 0 && (
          <RowContainer>
            <Text color="secondaryText">No other devices</Text>
          </RowContainer>
        )}
      </Section>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  error: { padding: SIZES.screenMargin },
});
