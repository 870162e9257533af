import type { NearbyResult } from '@all-one/client';
import type { NearbyUser } from '@all-one/protocol';
import { ignoreEvent } from '../../ui/story';
import { createProfile } from '../conversations/conversation.fixtures';
import type { NearbyViewProps } from './NearbyView';

export function createNearbyUser(
  index: number,
  displayName: string,
  bio: string,
  distanceKm: number,
): NearbyUser {
  return {
    userId: createProfile(index, displayName).id,
    displayName,
    bio,
    avatarId: null,
    distanceKm,
  };
}

// Each index selects the avatar gradient that the design gives that person.
export const NOOR = createNearbyUser(
  103,
  'Noor Haddad',
  'Climbing partner wanted, weekends mostly',
  1,
);
export const LEO = createNearbyUser(104, 'Leo Brandt', 'New in town. Coffee and chess', 2);
export const AIKO = createNearbyUser(105, 'Aiko Kato', 'Runs by the river at seven', 4);

const NEARBY_USERS = [
  NOOR,
  LEO,
  AIKO,
  createNearbyUser(108, 'Tomás Melo', 'Bass player looking for a band', 9),
  createNearbyUser(106, 'Ines Sole', 'Learning Swedish, can teach Catalan', 12),
  createNearbyUser(107, 'Ravi Desai', 'Two dogs, one kayak', 18),
  createNearbyUser(109, 'Elena Ferro', 'Always reading something', 23),
];

/** Returns one user for each distance, repeating the names of `NEARBY_USERS`. */
export function createUsersAt(distancesKm: number[]): NearbyUser[] {
  return distancesKm.map((distanceKm, index) => {
    const { displayName, bio } = NEARBY_USERS[index % NEARBY_USERS.length] ?? NOOR;
    return createNearbyUser(1003 + index, displayName ?? '', bio, distanceKm);
  });
}

export function createResult(users: NearbyUser[], radiusKm = 25): NearbyResult {
  return { search: { lat: 60.1699, lng: 24.9441, radiusKm }, users };
}

export const NEARBY_VIEW_PROPS: NearbyViewProps = {
  result: createResult(NEARBY_USERS),
  failure: null,
  radiusKm: 25,
  mode: 'list',
  isSearching: false,
  isRefreshing: false,
  isDisablingDiscovery: false,
  isMapAvailable: true,
  onChangeRadius: ignoreEvent,
  onChangeMode: ignoreEvent,
  onRefresh: ignoreEvent,
  onRetry: ignoreEvent,
  onOpenServicesSettings: ignoreEvent,
  onOpenUser: ignoreEvent,
  onDisableDiscovery: ignoreEvent,
};
