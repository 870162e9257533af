import { expect, it } from 'vitest';
import { computeDigestResponse } from './credentials';

it('computes the example digest of RFC 2617, section 3.5', () => {
  const actual = computeDigestResponse('939e7578ed9e3c518a452acee763bce9', {
    method: 'GET',
    uri: '/dir/index.html',
    nonce: 'dcd98b7102dd2f0e8b11d0f600bfb0c093',
    qop: { nonceCount: '00000001', clientNonce: '0a4f113b' },
  });

  expect(actual).toBe('6629fae49393a05397450978507c4ef1');
});
