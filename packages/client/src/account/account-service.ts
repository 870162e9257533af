import {
  type CurrentUser,
  type Device,
  deviceListSchema,
  type UpdateUserRequest,
} from '@all-one/protocol';
import { getCurrentUser } from '../cache/value-store';
import type { FileCache } from '../files/file-cache';
import { type LocalImage, uploadAvatar } from '../files/upload-image';
import type { SessionContext } from '../session-context';
import type { AccountSync } from '../sync/account-sync';

export interface UserChanges extends Omit<UpdateUserRequest, 'avatarId'> {
  /** Null removes the avatar. */
  avatar?: LocalImage | null;
}

/** The signed-in user's profile, settings and devices. Only `getCurrentUser` works offline. */
export class AccountService {
  constructor(
    private readonly context: SessionContext,
    private readonly sync: AccountSync,
    private readonly files: FileCache,
  ) {}

  getCurrentUser(): Promise<CurrentUser> {
    return getCurrentUser(this.context.cache.sql);
  }

  async updateCurrentUser({ avatar, ...fields }: UserChanges): Promise<void> {
    const avatarId = await uploadAvatar(this.context, this.files, avatar);
    const body: UpdateUserRequest = { ...fields, avatarId };
    await this.context.api.sendRequest({ method: 'PATCH', path: '/v1/me', body });
    await this.sync.refreshCurrentUser();
  }

  async fetchDevices(): Promise<Device[]> {
    const { devices } = await this.context.api.getResource(deviceListSchema, '/v1/devices');
    return devices;
  }

  async revokeDevice(deviceId: string): Promise<void> {
    await this.context.api.sendRequest({ method: 'DELETE', path: `/v1/devices/${deviceId}` });
  }
}
