import { join } from 'node:path';
import type { RoomCommand, RoomEvent, ServerFrame } from '@all-one/protocol';
import type { AudioDirection } from '@all-one/room-client';
import { chromium, type JSHandle } from '@playwright/test';
import { build } from 'esbuild';
import { CHROMIUM_FLAGS } from '../../../scripts/chromium-flags';
import { findChromium } from '../../../scripts/find-chromium';

export interface ChromiumPeerOptions {
  accessToken: string;
  isRelayOnly?: boolean;
}

/** The app's room client on Chromium's WebRTC, with a tone for a microphone. */
export interface ChromiumPeer {
  /** The audio clock, which all peers of one browser share. */
  getTimeMs(): number;
  openServerSocket(): Promise<void>;
  /** Gets room access with a POST to `path`, and connects. */
  joinRoom(path: string, direction?: AudioDirection): Promise<void>;
  leaveRoom(): void;
  listSpeakingUserIds(): string[];
  sendCommand(command: RoomCommand): void;
  /** Waits for the next frame of `type` from the room or from the server's socket. */
  waitForEvent(type: (RoomEvent | ServerFrame)['type']): Promise<void>;
  /** Also pauses or resumes the media server's push-to-talk audio, as the app does. */
  setDirection(direction: AudioDirection): Promise<void>;
  setToneEnabled(isEnabled: boolean): void;
  isReceivingTone(): boolean;
  /** Resolves with the time at which the decoded audio became audible. */
  waitForTone(): Promise<number>;
  waitForSilence(): Promise<number>;
  /** This side's candidate of the selected ICE pair. */
  getLocalCandidate(): Promise<{ candidateType: string; relayProtocol?: string }>;
}

export type PeerHandle = JSHandle<ChromiumPeer>;

interface PageModule {
  createPeer(options: ChromiumPeerOptions): Promise<ChromiumPeer>;
}

export interface PeerBrowser {
  createPeer(options: ChromiumPeerOptions): Promise<PeerHandle>;
  close(): Promise<void>;
}

/** Returns an expression whose value is the `PageModule`. */
async function bundlePageModule(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(import.meta.dirname, 'page-peer.ts')],
    bundle: true,
    globalName: 'pageModule',
    write: false,
  });
  return `(() => { ${outputFiles[0]?.text}; return pageModule; })()`;
}

export async function launchPeerBrowser(serverUrl: string): Promise<PeerBrowser> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: CHROMIUM_FLAGS,
  });
  const page = await browser.newPage({ bypassCSP: true });
  page.on('pageerror', (error) => console.error(error));
  // A page of the server's own origin can call its API without CORS.
  await page.goto(`${serverUrl}/health`);
  const pageModule = await page.evaluateHandle<PageModule>(await bundlePageModule());

  return {
    createPeer: (options) =>
      pageModule.evaluateHandle((module, peerOptions) => module.createPeer(peerOptions), options),
    close: () => browser.close(),
  };
}
