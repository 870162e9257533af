import { expect, it } from 'vitest';
import { SdpNegotiator } from './sdp-negotiator';

const KEY = `inline:${'A'.repeat(40)}`;
const LOCAL_KEY = Buffer.alloc(30, 1);

function createOffer(lines: string[], address = '192.0.2.1') {
  const sessionLines = ['v=0', 'o=- 1 1 IN IP4 192.0.2.1', 's=-', `c=IN IP4 ${address}`, 't=0 0'];
  return [...sessionLines, ...lines, ''].join('\r\n');
}

function createNegotiator() {
  return new SdpNegotiator({
    rtpAddress: { address: '198.51.100.1', port: 10_000 },
    localKeyingMaterial: LOCAL_KEY,
    shouldOfferEncryption: false,
    onNegotiation: () => undefined,
  });
}

it.each([
  ['the first supported codec', ['m=audio 4000 RTP/AVP 9 8 0'], ['m=audio 10000 RTP/AVP 8']],
  [
    'the events at the clock rate of the codec',
    [
      'm=audio 4000 RTP/AVP 107 101 102',
      'a=rtpmap:107 Opus/48000/2',
      'a=rtpmap:101 telephone-event/8000',
      'a=rtpmap:102 telephone-event/48000',
    ],
    ['m=audio 10000 RTP/AVP 107 102'],
  ],
  [
    'audio and no video',
    ['m=video 4002 RTP/AVP 96 97', 'm=audio 4000 RTP/AVP 0'],
    ['m=video 0 RTP/AVP 96', 'm=audio 10000 RTP/AVP 0'],
  ],
  [
    'the one usable audio stream',
    ['m=audio 4000 RTP/SAVP 0', 'm=audio 4000 RTP/AVP 0'],
    ['m=audio 0 RTP/SAVP 0', 'm=audio 10000 RTP/AVP 0'],
  ],
])('answers with %s', (_description, lines, expected) => {
  expect(createNegotiator().answerOffer(createOffer(lines)).match(/^m=.*/gm)).toEqual(expected);
});

it.each(['RTP/SAVP', 'RTP/AVP'])(
  'answers the supported crypto line of %s with its own key',
  (protocol) => {
    const offer = createOffer([
      `m=audio 4000 ${protocol} 0`,
      `a=crypto:1 AES_CM_128_HMAC_SHA1_32 ${KEY}`,
      `a=crypto:2 AES_CM_128_HMAC_SHA1_80 ${KEY}|2^31`,
    ]);

    expect(
      createNegotiator()
        .answerOffer(offer)
        .match(/^a=crypto.*/gm),
    ).toEqual([`a=crypto:2 AES_CM_128_HMAC_SHA1_80 inline:${LOCAL_KEY.toString('base64')}`]);
  },
);

it.each([
  ['no audio', ['m=video 4000 RTP/AVP 96']],
  ['only G.722 and events', ['m=audio 4000 RTP/AVP 9 101', 'a=rtpmap:101 telephone-event/8000']],
  ['a short key', ['m=audio 4000 RTP/SAVP 0', 'a=crypto:1 AES_CM_128_HMAC_SHA1_80 inline:AAAA']],
  [
    'unauthenticated SRTP',
    ['m=audio 4000 RTP/SAVP 0', `a=crypto:1 AES_CM_128_HMAC_SHA1_80 ${KEY} UNAUTHENTICATED_SRTP`],
  ],
])('refuses an offer with %s', (_description, lines) => {
  expect(createNegotiator().answerOffer(createOffer(lines))).toBeNull();
});

it('refuses to remove the encryption of a call', () => {
  const negotiator = createNegotiator();
  negotiator.answerOffer(
    createOffer(['m=audio 4000 RTP/SAVP 0', `a=crypto:1 AES_CM_128_HMAC_SHA1_80 ${KEY}`]),
  );

  expect(negotiator.answerOffer(createOffer(['m=audio 4000 RTP/AVP 0']))).toBeNull();
});

it('treats the address 0.0.0.0 as hold', () => {
  const offer = createOffer(['m=audio 4000 RTP/AVP 0'], '0.0.0.0');

  expect(createNegotiator().answerOffer(offer)).toContain('a=recvonly');
});

it('increases the version only when its SDP changes', () => {
  const negotiator = createNegotiator();

  const answers = ['sendrecv', 'sendrecv', 'sendonly'].map((direction) =>
    negotiator.answerOffer(createOffer(['m=audio 4000 RTP/AVP 0', `a=${direction}`])),
  );

  expect(answers.map((sdp) => /^o=- \d+ (\d+)/m.exec(sdp)[1])).toEqual(['1', '1', '2']);
});
