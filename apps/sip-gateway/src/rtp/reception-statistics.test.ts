import { expect, it } from 'vitest';
import { ReceptionStatistics } from './reception-statistics';

function createStatistics(sequenceNumbers = [1]) {
  const packets = sequenceNumbers.map((sequenceNumber) => ({ sequenceNumber }));
  const statistics = new ReceptionStatistics(packets[0]);
  for (const packet of packets) statistics.recordPacket(packet);
  return statistics;
}

it('counts loss across a wrap-around', () => {
  expect(createStatistics([65_534, 1, 65_535]).createReportBlock(0)).toMatchObject({
    packetsLost: 1,
    fractionLost: 64,
    highestSequence: 65_537,
  });
});

it('reports the fraction lost since the previous report', () => {
  const statistics = createStatistics([1, 3]);
  statistics.createReportBlock(0);

  expect(statistics.createReportBlock(0)).toMatchObject({ packetsLost: 1, fractionLost: 0 });
});

it('adds a sixteenth of a change in transit time to the jitter', () => {
  const statistics = createStatistics();

  statistics.recordArrivalTime({ timestamp: 0 }, 8000, 0);
  statistics.recordArrivalTime({ timestamp: 160 }, 8000, 40);

  expect(statistics.createReportBlock(0).jitter).toBe(10);
});

it('echoes the latest sender report with the delay since it', () => {
  const statistics = createStatistics();

  statistics.recordSenderReport(0x1111_2222_3333_4444n, 1000);

  expect(statistics.createReportBlock(1500)).toMatchObject({ lsr: 0x2222_3333, dlsr: 0x8000 });
});
