// Runs in Chromium.

import { attachSocketListeners, systemClock } from '@all-one/common';
import { createStandardAudioPeer, RoomConnection } from '@all-one/room-client';
import type { ChromiumPeer, ChromiumPeerOptions } from './chromium-peer';
import { loadToneDetector, ToneDetector } from './tone-detector';
import { waitForDomEvent } from './wait-for-dom-event';

const TONE_GAIN = 0.5;

// All peers share one context, so that the times of a tone and of its detection are comparable.
const audioContext = new AudioContext({ sampleRate: 48_000 });
const detectorLoaded = loadToneDetector(audioContext);

class PagePeer implements ChromiumPeer {
  private participants = [];
  private readonly eventTarget = new EventTarget();
  private readonly detector = new ToneDetector(audioContext);
  private readonly gainNode = new GainNode(audioContext, { gain: 0 });
  private readonly microphone = audioContext.createMediaStreamDestination();
  private connection: RTCPeerConnection;
  private room: RoomConnection;

  constructor(private readonly options: ChromiumPeerOptions) {
    const oscillator = new OscillatorNode(audioContext);
    oscillator.connect(this.gainNode).connect(this.microphone);
    oscillator.start();
  }

  getTimeMs() {
    return audioContext.currentTime * 1000;
  }

  async openServerSocket() {
    const socket = new WebSocket('/v1/socket');
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', accessToken: this.options.accessToken }));
    socket.onmessage = ({ data }) =>
      this.eventTarget.dispatchEvent(new Event(JSON.parse(data).type));
    await this.waitForEvent('ready');
  }

  async joinRoom(path: string, direction = 'sendrecv') {
    const headers = { authorization: `Bearer ${this.options.accessToken}` };
    const response = await fetch(path, { method: 'POST', headers });
    if (!response.ok) throw new Error(`POST ${path} failed: ${await response.text()}`);
    const body = await response.json();

    this.room = new RoomConnection({
      access: body.room ?? body,
      clock: systemClock,
      network: {
        openSocket: (url, listeners) => attachSocketListeners(new WebSocket(url), listeners),
      },
      webRtc: { createPeer: (options) => this.createAudioPeer(options) },
      onEvent: (event) => {
        if (event.type === 'participants') this.participants = event.participants;
        this.eventTarget.dispatchEvent(new Event(event.type));
      },
      onDisconnect: (error) => reportError(error),
    });
    await this.room.peer.setMicrophone(this.microphone.stream.getTracks()[0]);
    await this.room.peer.setDirection(direction);
    await this.room.open();
    await this.setDirection(direction);
  }

  leaveRoom() {
    this.room.close();
    this.detector.removeAllTracks();
  }

  listSpeakingUserIds() {
    return this.participants.filter(({ isSpeaking }) => isSpeaking).map(({ userId }) => userId);
  }

  sendCommand(command) {
    this.room.sendCommand(command);
  }

  async waitForEvent(type: string) {
    await waitForDomEvent(this.eventTarget, type);
  }

  async setDirection(direction) {
    await this.room.peer.setDirection(direction);
    this.sendCommand({ type: 'listen', isListening: direction !== 'inactive' });
  }

  setToneEnabled(isEnabled: boolean) {
    this.gainNode.gain.value = isEnabled ? TONE_GAIN : 0;
  }

  isReceivingTone() {
    return this.detector.state.isAudible;
  }

  waitForTone() {
    return this.detector.waitForState(true);
  }

  waitForSilence() {
    return this.detector.waitForState(false);
  }

  async getLocalCandidate() {
    const stats = await this.connection.getStats();
    const transport = [...stats.values()].find(({ type }) => type === 'transport');
    return stats.get(stats.get(transport.selectedCandidatePairId).localCandidateId);
  }

  private createAudioPeer(options) {
    this.connection = new RTCPeerConnection({
      bundlePolicy: 'max-bundle',
      iceServers: options.iceServers,
      iceTransportPolicy: this.options.isRelayOnly ? 'relay' : 'all',
    });
    this.connection.ontrack = ({ track }) => this.detector.addTrack(track);
    return createStandardAudioPeer(this.connection, options);
  }
}

export async function createPeer(options: ChromiumPeerOptions) {
  await Promise.all([detectorLoaded, audioContext.resume()]);
  return new PagePeer(options);
}
