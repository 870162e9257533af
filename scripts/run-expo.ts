import { fileURLToPath } from 'node:url';
import { execa } from 'execa';

export const MOBILE_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
export const PREVIEW_DIRECTORY = fileURLToPath(new URL('../dev/preview', import.meta.url));

/** Runs an Expo CLI command to completion and returns its stdout. A failure includes its output. */
export async function runExpo(
  projectDirectory: string,
  commandArguments: string[],
): Promise<string> {
  const { stdout } = await execa('expo', commandArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
  return stdout;
}
