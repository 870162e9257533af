import { setImmediate } from 'node:timers/promises';
import { expect, it, vi } from 'vitest';
import { createStandardAudioPeer } from './standard-audio-peer';

async function createConnectedPeer() {
  const connection = {
    addEventListener: vi.fn(),
    addTransceiver: vi.fn(() => ({})),
    createOffer: vi.fn(async () => ({ sdp: 'offer' })),
    setLocalDescription: vi.fn(),
    setRemoteDescription: vi.fn(),
    close: vi.fn(),
  };
  const peer = createStandardAudioPeer(connection, { iceServers: [], trackCount: 1 });
  await peer.acceptAnswer('a=mid:0\r\na=sendrecv');
  return { connection, peer };
}

it('changes its direction with the answer that it already has', async () => {
  const { connection, peer } = await createConnectedPeer();

  await peer.setDirection('recvonly');

  expect(connection.setRemoteDescription).toHaveBeenLastCalledWith({
    type: 'answer',
    sdp: 'a=mid:0\r\na=sendonly',
  });
});

it('finishes a change of direction that closing has left pending', async () => {
  const { connection, peer } = await createConnectedPeer();
  connection.createOffer.mockReturnValue(new Promise(() => undefined));
  const change = peer.setDirection('inactive');

  peer.close();

  await expect(change).resolves.toBeUndefined();
});

it('sets no remote description after closing during a change of direction', async () => {
  const { connection, peer } = await createConnectedPeer();
  connection.setRemoteDescription.mockClear();
  connection.setLocalDescription.mockImplementation(async () => peer.close());

  await peer.setDirection('inactive');
  await setImmediate();

  expect(connection.setRemoteDescription).not.toHaveBeenCalled();
});
