import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 3000;

/** Returns the build setting or, in a development build, the server on Metro's host. */
export function getDefaultServerUrl(): string | null {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;

  // hostUri exists only while Metro serves the bundle.
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) return null;
  const { hostname } = new URL(`http://${hostUri}`);
  return `http://${hostname}:${DEVELOPMENT_SERVER_PORT}`;
}
