import { AddressList } from './address-list';

/** The addresses that may take part in one call. A trusted proxy is in both, as it may relay audio. */
export interface CallAddresses {
  /** May send requests and audio: the endpoint's list. */
  allowed: AddressList;
  /**
   * May receive audio before they have sent any: the address that authenticated. Anyone can put any
   * address on an endpoint's list, and could otherwise direct audio at it.
   */
  verified: AddressList;
}

export function createCallAddresses(
  allowedIps: string[],
  sourceAddress: string,
  trustedProxies: string[],
): CallAddresses {
  return {
    allowed: new AddressList([...allowedIps, ...trustedProxies]),
    verified: new AddressList([sourceAddress, ...trustedProxies]),
  };
}
