import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitUntil } from '@all-one/test-support/wait-until';
import { AwsClient } from 'aws4fetch';
import { execa } from 'execa';
import { findFreePort } from '../../dev/find-free-port';
import { findProgram } from './find-program';

const START_TIMEOUT_MS = 90_000;

/** Starts SeaweedFS on loopback, with one private bucket. */
export async function startSeaweedFs() {
  const executablePath = findProgram('weed', 'SeaweedFS');
  const directory = await mkdtemp(join(tmpdir(), 'all-one-seaweedfs-'));
  const accessKeyId = 'all-one';
  const secretAccessKey = randomBytes(16).toString('hex');
  const credentials = [{ accessKey: accessKeyId, secretKey: secretAccessKey }];
  const identities = [{ name: accessKeyId, credentials, actions: ['Admin'] }];
  await writeFile(join(directory, 's3.json'), JSON.stringify({ identities }));

  const options = {
    dir: directory,
    ip: '127.0.0.1',
    s3: true,
    's3.config': 's3.json',
    's3.port.iceberg': 0,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 16,
    'volume.max': 32,
  };
  for (const service of ['master', 'volume', 'filer', 's3']) {
    options[`${service}.port`] = await findFreePort();
    options[`${service}.port.grpc`] = await findFreePort();
  }
  const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
  const child = execa(executablePath, ['server', ...flags], { cwd: directory, reject: false });

  const bucketUrl = `http://127.0.0.1:${options['s3.port']}/attachments`;
  const client = new AwsClient({ accessKeyId, secretAccessKey, service: 's3', retries: 0 });
  async function tryPutRequest(url: string, body?: string) {
    const response = await client.fetch(url, { method: 'PUT', body }).catch(() => null);
    return response?.ok;
  }
  await waitUntil(() => tryPutRequest(bucketUrl), START_TIMEOUT_MS);
  // One of a new cluster's first writes blocks for longer than the server's storage timeout.
  for (const key of ['first', 'second', 'third']) {
    await waitUntil(() => tryPutRequest(`${bucketUrl}/${key}`, key), START_TIMEOUT_MS);
  }

  return {
    config: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    async listKeys(prefix: string) {
      const response = await client.fetch(`${bucketUrl}?list-type=2&prefix=${prefix}`);
      return [...(await response.text()).matchAll(/<Key>(.+?)<\/Key>/g)].map((match) => match[1]);
    },
    async stop() {
      child.kill('SIGKILL');
      await child;
      await rm(directory, { recursive: true });
    },
  };
}
