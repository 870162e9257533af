import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_BACKOFF_DELAY_MS } from '@all-one/common';
import { createLogger } from '@all-one/node-service';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { RecordingSpool } from './recording-spool';
import { MAX_RETRY_DURATION_MS, RecordingUploader } from './recording-uploader';

const logger = createLogger('silent');

beforeEach(() => vi.useFakeTimers({ toFake: ['Date', 'performance'] }));
afterEach(() => vi.useRealTimers());

class FakeServerApi {
  isHealthy = true;
  rejectedMessageId = null;
  readonly uploads = [];

  async checkHealth() {
    if (!this.isHealthy) throw new Error('The fake server is down');
  }

  async uploadRecording(content: Buffer) {
    const lines = content
      .toString()
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
    if (lines[0].messageId === this.rejectedMessageId) throw new Error('The fake server failed');
    this.uploads.push(lines);
  }

  listMessageIds() {
    return this.uploads.map(([header]) => header.messageId);
  }
}

async function createSpool() {
  const directory = await mkdtemp(join(tmpdir(), 'all-one-spool-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  const serverApi = new FakeServerApi();
  const openSpool = () =>
    new RecordingSpool(directory, new RecordingUploader(serverApi, logger), logger);
  return { directory, serverApi, openSpool, spool: openSpool() };
}

function startRecording(spool: RecordingSpool, messageId: string) {
  const recording = spool.startRecording({ messageId });
  recording.appendPacket({ timestamp: 960, payload: Buffer.from('audio') });
  vi.advanceTimersByTime(20);
  return recording;
}

async function storeRecording(spool: RecordingSpool, messageId: string, shouldUpload = true) {
  spool.finishRecording(startRecording(spool, messageId), shouldUpload);
  await spool.waitUntilIdle();
}

it('uploads a finished recording and deletes its file', async () => {
  const { spool, serverApi, directory } = await createSpool();

  await storeRecording(spool, 'first');

  expect(serverApi.uploads).toEqual([
    [{ messageId: 'first' }, { timestamp: 960, payload: btoa('audio') }],
  ]);
  expect(await readdir(directory)).toEqual([]);
});

it('deletes a discarded recording without uploading it', async () => {
  const { spool, serverApi, directory } = await createSpool();

  await storeRecording(spool, 'first', false);

  expect(serverApi.uploads).toEqual([]);
  expect(await readdir(directory)).toEqual([]);
});

it('does not upload a recording in progress', async () => {
  const { spool, serverApi } = await createSpool();
  const recording = startRecording(spool, 'in progress');
  onTestFinished(() => recording.close());

  await storeRecording(spool, 'finished');

  expect(serverApi.listMessageIds()).toEqual(['finished']);
});

it('uploads the recordings of an outage in order, also after a restart', async () => {
  const { spool, serverApi, openSpool } = await createSpool();
  serverApi.isHealthy = false;
  await storeRecording(spool, 'first');
  await storeRecording(spool, 'second');

  serverApi.isHealthy = true;
  await openSpool().uploadRecordings();

  expect(serverApi.listMessageIds()).toEqual(['first', 'second']);
});

it('uploads later recordings while one keeps failing', async () => {
  const { spool, serverApi } = await createSpool();
  serverApi.rejectedMessageId = 'first';
  await storeRecording(spool, 'first');

  vi.advanceTimersByTime(MAX_BACKOFF_DELAY_MS);
  await storeRecording(spool, 'second');

  expect(serverApi.listMessageIds()).toEqual(['second']);
});

it.each([
  [0, []],
  [MAX_BACKOFF_DELAY_MS, ['first']],
])('%i ms after a failed upload has uploaded %j', async (delayMs, expected) => {
  const { spool, serverApi } = await createSpool();
  serverApi.rejectedMessageId = 'first';
  await storeRecording(spool, 'first');
  serverApi.rejectedMessageId = null;

  vi.advanceTimersByTime(delayMs);
  await spool.uploadRecordings();

  expect(serverApi.listMessageIds()).toEqual(expected);
});

it.each([
  ['deletes a recording that a healthy server rejects', true, 0],
  ['keeps a recording whose server is down', false, 1],
])('%s for a day', async (_description, isHealthy, expectedFileCount) => {
  const { spool, serverApi, directory } = await createSpool();
  Object.assign(serverApi, { isHealthy, rejectedMessageId: 'first' });
  await storeRecording(spool, 'first');

  vi.advanceTimersByTime(MAX_RETRY_DURATION_MS);
  await spool.uploadRecordings().catch(() => undefined);

  expect(await readdir(directory)).toHaveLength(expectedFileCount);
});

it('does not fail a transmission whose file cannot be written', async () => {
  const { spool, directory } = await createSpool();
  await rm(directory, { recursive: true });

  await expect(storeRecording(spool, 'first')).resolves.toBeUndefined();
});
