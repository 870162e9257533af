import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { waitUntil } from './wait-until';

/** Runs the production bundle in `directory` until the test ends. */
export function spawnBundle(directory: string, environment: object) {
  const child = execa(process.execPath, ['main.js'], {
    cwd: directory,
    env: environment,
    reject: false,
  });
  onTestFinished(async () => {
    child.kill();
    await child;
  });
  return child;
}

/** Waits until it listens. Returns a function that sends a signal and waits for the exit. */
export async function startBundle(directory: string, environment: object) {
  const child = spawnBundle(directory, environment);
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await waitUntil(() => output.includes('listening'), 20_000);
  return (signal: NodeJS.Signals) => {
    child.kill(signal);
    return child;
  };
}
