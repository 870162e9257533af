import { openUdpSocket } from '@all-one/test-support/desk-phone-calls';
import { sample, subarray } from 'fast-check';

/** More losses of one message are rare, but their doubling delays would dominate the test's time. */
const MAX_LOSSES_PER_MESSAGE = 2;
const PERIOD_LENGTH = 100;

/** Relays datagrams between one client and a loopback port, and drops some in both directions. */
export async function startLossyRelay(targetPort: number, lossPercent: number) {
  const { socket, datagrams } = await openUdpSocket();
  const lostDatagrams: Buffer[] = [];
  const indexes = Array.from({ length: PERIOD_LENGTH }, (_, index) => index);
  const lossPattern = subarray(indexes, { minLength: lossPercent, maxLength: lossPercent });
  const [lostIndexes] = sample(lossPattern, { seed: 1, numRuns: 1, unbiased: true });
  let clientPort: number;

  socket.on('message', (data, source) => {
    if (source.port !== targetPort) clientPort = source.port;
    const isLost =
      lostIndexes.includes(datagrams.length % PERIOD_LENGTH) &&
      lostDatagrams.filter((item) => item.equals(data)).length < MAX_LOSSES_PER_MESSAGE;
    if (isLost) lostDatagrams.push(data);
    else socket.send(data, source.port === targetPort ? clientPort : targetPort, '127.0.0.1');
  });
  return {
    port: socket.address().port,
    getLossPercent: () => (100 * lostDatagrams.length) / datagrams.length,
  };
}
