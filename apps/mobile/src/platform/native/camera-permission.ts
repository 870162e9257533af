import { Camera } from 'expo-camera';
import type { PermissionStatus } from '../qr-scanner';

export async function getCameraPermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}
