import type { Device } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { FormScrollView } from '../../../ui/FormScrollView';
import { PersonListSkeleton } from '../../../ui/PersonListSkeleton';
import { RowContainer } from '../../../ui/RowContainer';
import { Section } from '../../../ui/Section';
import { StaleDataNotice } from '../../../ui/StaleDataNotice';
import { Text } from '../../../ui/Text';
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
      {error !== undefined && <StaleDataNotice error={error} />}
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
