import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '@all-one/test-support/wait-until';
import { execa } from 'execa';
import { findFreePort } from '../../dev/find-free-port';
import { findProgram } from './find-program';

function isListening(port: number) {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => socket.end(() => resolve(true)));
    socket.on('error', () => resolve(false));
  });
}

/** Starts coturn on loopback, in the mode that docs/calls.md describes. */
export async function startCoturn() {
  const executablePath = findProgram('turnserver', 'coturn');
  const directory = await mkdtemp(join(tmpdir(), 'all-one-coturn-'));
  const port = await findFreePort();
  const secret = randomBytes(32).toString('hex');
  const settings = [
    'realm=example.com',
    'use-auth-secret',
    `static-auth-secret=${secret}`,
    'no-cli',
    'no-tcp-relay',
    'denied-peer-ip=0.0.0.0-255.255.255.255',
    'denied-peer-ip=::-ffff:ffff:ffff:ffff:ffff:ffff:ffff:ffff',
    'allowed-peer-ip=127.0.0.1',
    'allow-loopback-peers',
    'listening-ip=127.0.0.1',
    `listening-port=${port}`,
    'relay-ip=127.0.0.1',
    'no-tls',
    'no-dtls',
    'log-file=stdout',
    `pidfile=${join(directory, 'pid')}`,
    `userdb=${join(directory, 'users.db')}`,
  ];
  const configPath = join(directory, 'turnserver.conf');
  await writeFile(configPath, `${settings.join('\n')}\n`);
  const child = execa(executablePath, ['-c', configPath], { reject: false });
  await waitUntil(() => isListening(port));

  return {
    port,
    secret,
    async stop() {
      child.kill();
      await child;
      await rm(directory, { recursive: true });
    },
  };
}
