import { Camera } from 'expo-camera';
import type { PermissionStatus } from '../qr-scanner';

export async function getCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.getCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

export async function requestCameraPermission(): Promise<PermissionStatus> {
  const { granted } = await Camera.requestCameraPermissionsAsync();
  return granted ? 'granted' : 'denied';
}
