import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { waitUntil } from '@all-one/test-support/wait-until';
import { execaNode, type ResultPromise } from 'execa';

const APPS_DIRECTORY = join(import.meta.dirname, '../../../apps');
const START_TIMEOUT_MS = 60_000;

/** One of the programs that `npm run build` writes, in its own process with a heap of 512 MB. */
export class AppProcess {
  private subprocess: ResultPromise;

  constructor(
    private readonly appName: string,
    private readonly settings: object,
    readonly logLines: string[] = [],
  ) {}

  get pid() {
    return this.subprocess.pid;
  }

  isRunning() {
    return this.subprocess.exitCode === null && this.subprocess.signalCode === null;
  }

  async start() {
    const entries = Object.entries(this.settings).map(([name, value]) => [name, value?.toString()]);
    this.subprocess = execaNode('main.js', {
      // No developer's .env file applies in this directory.
      cwd: join(APPS_DIRECTORY, this.appName, 'dist'),
      env: Object.fromEntries(entries),
      extendEnv: false,
      nodeOptions: ['--max-old-space-size=512'],
      buffer: false,
      reject: false,
      stderr: 'inherit',
      forceKillAfterDelay: 15_000,
    });

    let isListening = false;
    createInterface(this.subprocess.stdout).on('line', (line) => {
      this.logLines.push(line);
      isListening ||= line.includes('listening');
    });
    await waitUntil(() => isListening, START_TIMEOUT_MS);
  }

  /** Returns the exit code. */
  async stop(signal: NodeJS.Signals = 'SIGTERM') {
    this.subprocess.kill(signal);
    return (await this.subprocess).exitCode;
  }

  async killAndRestart() {
    await this.stop('SIGKILL');
    await this.start();
  }
}
