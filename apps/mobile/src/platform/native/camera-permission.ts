import { Camera } from 'expo-camera';
import type { PermissionStatus } from '../permission';
import { getPermissionStatus } from './expo-permission';

export async function getCameraPermission(): Promise<PermissionStatus> {
  return getPermissionStatus(await Camera.getCameraPermissionsAsync());
}

export async function requestCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}
