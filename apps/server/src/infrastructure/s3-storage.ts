import { AwsClient } from 'aws4fetch';
import { type FileStorage, STORAGE_TIMEOUT_MS } from './file-storage';

export interface S3Settings {
  /** Names the bucket in its host or in its path. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage({ bucketUrl, ...credentials }: S3Settings): FileStorage {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  /** Returns the response's body, or null if there is no such object. */
  async function sendRequest(
    method: string,
    key: string,
    body?: Uint8Array<ArrayBuffer>,
  ): Promise<Buffer | null> {
    const signal = AbortSignal.timeout(STORAGE_TIMEOUT_MS);
    const response = await client.fetch(`${bucketUrl}/${key}`, { method, body, signal });
    const content = Buffer.from(await response.arrayBuffer());
    if (response.ok) return content;

    // A missing bucket also has status 404, and must not be reported as a missing file.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(content.toString())?.[1];
    if (errorCode === 'NoSuchKey') return null;
    throw new Error(`S3 refused ${method} with status=${response.status}, code=${errorCode}`);
  }

  return {
    async writeFile(key, content) {
      await sendRequest('PUT', key, new Uint8Array(content));
    },
    readFile: (key) => sendRequest('GET', key),
    async deleteFile(key) {
      await sendRequest('DELETE', key);
    },
  };
}
