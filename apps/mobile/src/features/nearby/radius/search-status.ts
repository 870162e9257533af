import type { NearbyFailure, NearbyState } from '@all-one/client';
import { MAX_NEARBY_USERS } from '@all-one/protocol';
import { getErrorMessage } from '../../../session/error-messages';
import { formatUserCount } from '../nearby-labels';

const STALE_RESULTS_TEXT = 'Results may be out of date.';

export function getStatusText({ result, isSearching }: NearbyState): string {
  if (!result) return 'Locating…';
  if (isSearching) return 'Searching…';
  const userCount = result.users.length;
  return userCount === MAX_NEARBY_USERS ? `Nearest ${userCount}` : formatUserCount(userCount);
}

/** Says why the results on screen are not current. */
export function getFailureNotice(failure: NearbyFailure): string {
  if (failure.type !== 'error') return `Couldn't find your location. ${STALE_RESULTS_TEXT}`;
  return getErrorMessage(failure.error, { network_error: `No connection. ${STALE_RESULTS_TEXT}` });
}
