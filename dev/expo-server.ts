import { setTimeout as sleep } from 'node:timers/promises';
import { StartupError } from '@all-one/node-service';
import { execa } from 'execa';
import getPort from 'get-port';

const POLL_INTERVAL_MS = 250;
const MAX_POLL_COUNT = 480;

export interface ExpoServerOptions {
  projectDirectory: string;
  preferredPort: number;
  isLoopbackOnly: boolean;
  /** Errors are printed in any case. */
  shouldPrintLogs: boolean;
  environment: Record<string, string>;
}

export interface ExpoServer {
  port: number;
  stop(): Promise<void>;
}

/** Another project's Metro can take `port` between its selection and its use. */
async function isMetroRunning(port: number, projectDirectory: string): Promise<boolean> {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
  return response?.headers.get('x-react-native-project-root') === encodeURI(projectDirectory);
}

/** Starts Metro for one Expo project. It ends with this process at the latest. */
export async function startExpoServer(options: ExpoServerOptions): Promise<ExpoServer> {
  const port = await getPort({ port: options.preferredPort, host: 'localhost' });
  const hostOption = options.isLoopbackOnly ? '--localhost' : '--lan';
  const child = execa('expo', ['start', hostOption, `--port=${port}`], {
    cwd: options.projectDirectory,
    env: {
      ...options.environment,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Headless, Expo neither advertises itself by Bonjour nor downloads the debugger's shell.
      EXPO_UNSTABLE_HEADLESS: String(options.isLoopbackOnly),
    },
    preferLocal: true,
    reject: false,
    stdio: ['ignore', options.shouldPrintLogs ? 'inherit' : 'ignore', 'inherit'],
  });

  async function stopServer(): Promise<void> {
    child.kill();
    await child;
  }

  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && child.exitCode === null; pollCount++) {
    if (await isMetroRunning(port, options.projectDirectory)) return { port, stop: stopServer };
    await sleep(POLL_INTERVAL_MS);
  }
  throw new StartupError(
    `Metro did not start in ${options.projectDirectory}. Its output is above.`,
  );
}
