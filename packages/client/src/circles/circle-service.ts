import {
  type Circle,
  type CircleLocations,
  circleLocationsSchema,
  circleParamsSchema,
  type CirclePreview,
  circlePreviewSchema,
  circleRequestSchema,
  type Geofence,
  geofenceRequestSchema,
  inviteCodeRequestSchema,
  parseRequest,
} from '@all-one/protocol';
import { findValue } from '../cache/value-store';
import { runInBackground, type SessionContext } from '../session-context';
import type { HttpRequest } from '../transport/http-client';
import { getCircleList, savePendingStatus } from './circle-store';
import { CircleSync } from './circle-sync';
import { LocationSharing } from './location-sharing';
import { deleteAllPings } from './ping-buffer';

/** Circles, their members and their geofences. Only listing and pausing work offline. */
export class CircleService {
  readonly sync: CircleSync;
  readonly sharing: LocationSharing;

  constructor(private readonly context: SessionContext) {
    this.sync = new CircleSync(context);
    this.sharing = new LocationSharing(context, this.sync);
  }

  /** Includes invitations. Returns null until this device has fetched the list once. */
  async findCircles(): Promise<Circle[] | null> {
    const { cache, userId } = this.context;
    if (!(await findValue(cache.sql, 'circleList'))) return null;
    return (await getCircleList(cache.sql, userId)).circles;
  }

  /** The result is never cached, so the device stores nobody else's coordinates. */
  fetchLocations(circleId: string): Promise<CircleLocations> {
    return this.context.api.getResource(circleLocationsSchema, `/v1/circles/${circleId}/locations`);
  }

  /** Returns the circle's id. */
  async createCircle(name: string): Promise<string> {
    const { circleId } = await this.context.api.fetchJson(circleParamsSchema, {
      method: 'POST',
      path: '/v1/circles',
      body: parseRequest(circleRequestSchema, { name }),
    });
    await this.refreshAfterChange();
    return circleId;
  }

  async renameCircle(circleId: string, name: string): Promise<void> {
    const body = parseRequest(circleRequestSchema, { name });
    await this.sendChange({ method: 'PATCH', path: `/v1/circles/${circleId}`, body });
  }

  deleteCircle(circleId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/v1/circles/${circleId}` });
  }

  inviteUser(circleId: string, userId: string): Promise<void> {
    const path = `/v1/circles/${circleId}/invitations`;
    return this.sendChange({ method: 'POST', path, body: { userId } });
  }

  renewInviteCode(circleId: string): Promise<void> {
    return this.sendChange({ method: 'POST', path: `/v1/circles/${circleId}/invite-code` });
  }

  /** Accepts `inviteCode` as typed or pasted. Rejects with `not_found` for an unknown code. */
  async previewCircle(inviteCode: string): Promise<CirclePreview> {
    return this.context.api.fetchJson(circlePreviewSchema, {
      method: 'POST',
      path: '/v1/invite-codes/preview',
      body: parseRequest(inviteCodeRequestSchema, { inviteCode }),
    });
  }

  async joinByCode(inviteCode: string): Promise<void> {
    const body = parseRequest(inviteCodeRequestSchema, { inviteCode });
    await this.sendChange({ method: 'POST', path: '/v1/invite-codes/join', body });
  }

  acceptInvitation(circleId: string): Promise<void> {
    return this.sendChange({ method: 'POST', path: `/v1/circles/${circleId}/join` });
  }

  /** Also declines an invitation. */
  leaveCircle(circleId: string): Promise<void> {
    return this.removeMember(circleId, this.context.userId);
  }

  removeMember(circleId: string, userId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/v1/circles/${circleId}/members/${userId}` });
  }

  setMuted(circleId: string, isMuted: boolean): Promise<void> {
    const path = `/v1/circles/${circleId}/mute`;
    return this.sendChange({ method: 'PUT', path, body: { isMuted } });
  }

  /** Takes effect on this device at once. The server receives it before any further ping. */
  async setPaused(circleId: string, isPaused: boolean): Promise<void> {
    await this.context.cache.runTransaction(async (sql) => {
      await savePendingStatus(sql, circleId, isPaused ? 'paused' : 'active');
      if (isPaused) await deleteAllPings(sql);
    });
    this.context.events.emit('circlesChanged');
    runInBackground(this.context, this.sync.refreshCircles());
  }

  reportFromThisDevice(): Promise<void> {
    return this.sendChange({ method: 'PUT', path: '/v1/location/reporter' });
  }

  /** Creates the geofence, or replaces the one with the same id. */
  async saveGeofence(circleId: string, geofence: Geofence): Promise<void> {
    await this.sendChange({
      method: 'PUT',
      path: `/v1/circles/${circleId}/geofences/${geofence.id}`,
      body: parseRequest(geofenceRequestSchema, geofence),
    });
  }

  deleteGeofence(circleId: string, geofenceId: string): Promise<void> {
    const path = `/v1/circles/${circleId}/geofences/${geofenceId}`;
    return this.sendChange({ method: 'DELETE', path });
  }

  /**
   * Resolves once the server has alerted the circle. It is never queued, so the user learns of a
   * failure, and it does not wait for a fix, which follows as a ping.
   */
  startSos(circleId: string): Promise<void> {
    return this.sendChange({ method: 'PUT', path: `/v1/circles/${circleId}/sos` });
  }

  endSos(circleId: string): Promise<void> {
    return this.sendChange({ method: 'DELETE', path: `/v1/circles/${circleId}/sos` });
  }

  private async sendChange(request: HttpRequest): Promise<void> {
    // A pause that reached the server after an SOS would end it.
    await this.sync.sendPendingStatuses();
    await this.context.api.sendRequest(request);
    await this.refreshAfterChange();
  }

  /** The change has succeeded even if this fails. The next connection refreshes again. */
  private async refreshAfterChange(): Promise<void> {
    const refresh = this.sync.refreshCircles();
    runInBackground(this.context, refresh);
    await Promise.allSettled([refresh]);
  }
}
