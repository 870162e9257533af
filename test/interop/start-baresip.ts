import { readdirSync, readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { dirname, join } from 'node:path';
import { PCM_SAMPLE_RATE_HZ } from '@all-one/sip-gateway/audio/codecs';
import { openUdpSocket } from '@all-one/test-support/desk-phone-calls';
import { encodeWav, generateTone } from '@all-one/test-support/test-audio';
import { createTestDirectory } from '@all-one/test-support/test-directory';
import type { TestSipEndpoint } from '@all-one/test-support/test-sip';
import { execa } from 'execa';
import { expect, onTestFinished } from 'vitest';
import { ToneDetector } from '../../dev/fakes/sip-phone/tone-detector';
import { findFreePort } from '../../dev/find-free-port';
import { findProgram } from './find-program';

export const BARESIP_TONE_HZ = 1000;
const TONE_DURATION_MS = 60_000;
const WAV_HEADER_BYTES = 44;
const WAV_BYTE_RATE_OFFSET = 28;

export interface BaresipOptions {
  port: number;
  transport: 'udp' | 'tcp' | 'tls';
  codec: string;
  isEncrypted?: boolean;
  /** The certificate that baresip trusts for TLS. */
  certificatePath: string;
}

/** Loads no STUN, ICE or NAT module. DNS queries, if there were any, would reach `dnsPort`. */
function createConfig(directory: string, { modulePath, controlPort, dnsPort, certificatePath }) {
  return [
    'net_interface 127.0.0.1',
    'sip_listen 127.0.0.1:0',
    `sip_cafile ${certificatePath}`,
    `dns_server 127.0.0.1:${dnsPort}`,
    `ctrl_tcp_listen 127.0.0.1:${controlPort}`,
    `audio_source aufile,${join(directory, 'tone.wav')}`,
    `ausrc_srate ${PCM_SAMPLE_RATE_HZ}`,
    'ausrc_channels 1',
    'audio_player aubridge,unused',
    'audio_alert aubridge,alert',
    `snd_path ${directory}`,
    `module_path ${modulePath}`,
    ...['g711', 'opus', 'srtp', 'aufile', 'aubridge', 'sndfile'].map((name) => `module ${name}.so`),
    ...['account', 'menu', 'ctrl_tcp'].map((name) => `module_app ${name}.so`),
    '',
  ].join('\n');
}

function createAccount({ sipUsername, password }: TestSipEndpoint, options: BaresipOptions) {
  const uri = `sip:${sipUsername}@127.0.0.1:${options.port};transport=${options.transport}`;
  const encryption = options.isEncrypted ? ';mediaenc=srtp-mand' : '';
  return `<${uri}>;auth_pass=${password};audio_codecs=${options.codec}${encryption}\n`;
}

/** Reads the audio that baresip has decoded so far, which its sndfile module writes as WAV. */
function listDetectedTonesHz(directory: string) {
  const fileName = readdirSync(directory).find((name) => name.endsWith('-dec.wav'));
  const wav = fileName ? readFileSync(join(directory, fileName)) : Buffer.alloc(0);
  if (wav.length < WAV_HEADER_BYTES) return [];

  const strideBytes = wav.readUInt32LE(WAV_BYTE_RATE_OFFSET) / PCM_SAMPLE_RATE_HZ;
  const detector = new ToneDetector();
  detector.addSamples(
    Int16Array.from({ length: (wav.length - WAV_HEADER_BYTES) / strideBytes }, (_, index) =>
      wav.readInt16LE(WAV_HEADER_BYTES + index * strideBytes),
    ),
  );
  return detector.detectedTonesHz;
}

/** Runs the baresip softphone on loopback for one test, and waits until it has registered. */
export async function startBaresip(endpoint: TestSipEndpoint, options: BaresipOptions) {
  const programPath = findProgram('baresip', 'baresip-core');
  const directory = await createTestDirectory();
  const controlPort = await findFreePort();
  const config = createConfig(directory, {
    modulePath: join(dirname(programPath), '../lib/baresip/modules'),
    controlPort,
    dnsPort: (await openUdpSocket()).socket.address().port,
    certificatePath: options.certificatePath,
  });
  const tone = generateTone(TONE_DURATION_MS, PCM_SAMPLE_RATE_HZ, BARESIP_TONE_HZ);
  await writeFile(join(directory, 'config'), config);
  await writeFile(join(directory, 'accounts'), createAccount(endpoint, options));
  await writeFile(join(directory, 'tone.wav'), encodeWav(tone, PCM_SAMPLE_RATE_HZ));

  const child = execa(programPath, ['-4', '-f', directory], { all: true, reject: false });
  onTestFinished(async () => {
    child.kill();
    await child;
  });
  let output = '';
  child.all.on('data', (chunk) => (output += chunk));
  const waitForOutput = (text: string) => expect.poll(() => output).toContain(text);
  await waitForOutput('[1 binding]');

  return {
    waitForOutput,
    listDetectedTonesHz: () => listDetectedTonesHz(directory),
    sendCommand(command: string, params = '') {
      const json = JSON.stringify({ command, params });
      connect(controlPort, '127.0.0.1').end(`${json.length}:${json},`).resume();
    },
  };
}
