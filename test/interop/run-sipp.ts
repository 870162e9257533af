import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { openUdpSocket } from '@all-one/test-support/desk-phone-calls';
import { createTestDirectory } from '@all-one/test-support/test-directory';
import type { TestSipEndpoint } from '@all-one/test-support/test-sip';
import { execa } from 'execa';
import { onTestFinished } from 'vitest';
import { findFreePort } from '../../dev/find-free-port';
import { findProgram } from './find-program';

const MAX_CONCURRENT_CALLS = 20;

interface SippOptions {
  port: number;
  endpoint: TestSipEndpoint;
  scenario: string[];
  /** Dialled in turn. */
  numbers: string[];
  callCount?: number;
  transport?: 'UDP' | 'TCP';
}

/** Runs SIPp against a loopback port. Returns its count of successful calls, or throws if any fails. */
export async function runSipp({
  port,
  endpoint,
  scenario,
  numbers,
  callCount = 1,
  transport,
}: SippOptions) {
  const directory = await createTestDirectory();
  const { socket: audioSink } = await openUdpSocket();
  const steps = scenario.join('\n').replaceAll('[media_port]', `${audioSink.address().port}`);
  await writeFile(
    join(directory, 'scenario.xml'),
    `<?xml version="1.0"?>\n<scenario name="test">\n${steps}\n</scenario>\n`,
  );
  await writeFile(join(directory, 'numbers.csv'), `SEQUENTIAL\n${numbers.join('\n')}\n`);

  const options = {
    sf: 'scenario.xml',
    inf: 'numbers.csv',
    au: endpoint.sipUsername,
    ap: endpoint.password,
    t: transport === 'TCP' ? 't1' : 'u1',
    i: '127.0.0.1',
    mi: '127.0.0.1',
    ci: '127.0.0.1',
    p: await findFreePort(),
    m: callCount,
    l: MAX_CONCURRENT_CALLS,
    r: MAX_CONCURRENT_CALLS,
  };
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `-${name}`,
    `${value}`,
  ]);
  const child = execa(
    findProgram('sipp', 'sip-tester'),
    [`127.0.0.1:${port}`, '-nostdin', '-bind_local', ...optionArguments],
    { cwd: directory },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const { stdout } = await child;
  return Number(/Successful call.*\| +(\d+)/.exec(stdout)?.[1]);
}
