import { type NearbyFailure, NetworkError } from '@all-one/client';
import { ApiError, MINUTE_MS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { ExampleTabs } from '../../app/navigation/ExampleTabs.fixtures';
import { ignoreEvent, type Story } from '../../ui/story';
import { ClusterSheet } from './map/ClusterSheet';
import {
  AIKO,
  createNearbyUser,
  createResult,
  createUsersAt,
  LEO,
  NEARBY_VIEW_PROPS,
  NOOR,
} from './nearby.fixtures';
import { NearbyView, type NearbyViewProps } from './NearbyView';

const OFFLINE: NearbyFailure = { type: 'error', error: new NetworkError('The device is offline') };
const FOURTEEN_USERS = createResult(
  createUsersAt([1, 2, 4, 9, 12, 18, 19, 20, 21, 22, 23, 23, 24, 25]),
);
const FULL_RESULT = createResult(
  createUsersAt(Array.from({ length: 200 }, (_, index) => Math.ceil(Math.sqrt(index + 1) / 5))),
);
const LONG_TEXT_RESULT = createResult(
  [
    createNearbyUser(72, 'Maximiliana Featherstonehaugh-Montgomery', 'Sailing '.repeat(20), 1),
    createNearbyUser(73, 'ليلى منصور', 'أبحث عن شريك للتنس', 48),
    createNearbyUser(74, 'Bo', '', 100),
  ],
  100,
);

function Example(props: Partial<NearbyViewProps>): ReactElement {
  return (
    <ExampleTabs selectedTab="Nearby">
      <NearbyView {...NEARBY_VIEW_PROPS} {...props} />
    </ExampleTabs>
  );
}

function FailedExample({ error }: { error: Error }): ReactElement {
  return <Example result={null} failure={{ type: 'error', error }} />;
}

export const List: Story = () => <Example />;
export const ListOf200: Story = () => <Example result={FULL_RESULT} />;
export const ListOffline: Story = () => <Example failure={OFFLINE} />;
export const ListWithLongText: Story = () => <Example radiusKm={100} result={LONG_TEXT_RESULT} />;
export const ListWithoutMap: Story = () => <Example isMapAvailable={false} />;

export const Map: Story = () => <Example mode="map" result={FOURTEEN_USERS} />;
export const MapOf200: Story = () => <Example mode="map" result={FULL_RESULT} />;
export const MapOffline: Story = () => <Example mode="map" failure={OFFLINE} />;
export const MapWithNobody: Story = () => (
  <Example mode="map" radiusKm={1} result={createResult([], 1)} />
);
export const MapCluster: Story = () => (
  <>
    <Example mode="map" result={FOURTEEN_USERS} />
    <ClusterSheet
      cluster={{ users: [NOOR, LEO, AIKO], minKm: 1, maxKm: 4 }}
      isOpen
      onOpenUser={ignoreEvent}
      onClose={ignoreEvent}
    />
  </>
);

export const Locating: Story = () => <Example result={null} isSearching />;
export const NobodyInRange: Story = () => <Example result={createResult([])} />;
export const ServicesOff: Story = () => <Example failure={{ type: 'servicesDisabled' }} />;
export const PositionNotFound: Story = () => (
  <Example result={null} failure={{ type: 'positionNotFound' }} />
);
export const Offline: Story = () => <Example result={null} failure={OFFLINE} />;
export const RateLimited: Story = () => (
  <FailedExample
    error={
      new ApiError('rate_limited', '', MINUTE_MS, {
        name: 'nearbySearches',
        maxCount: 60,
        windowMs: MINUTE_MS,
      })
    }
  />
);
export const Failed: Story = () => <FailedExample error={new ApiError('internal_error', '')} />;
