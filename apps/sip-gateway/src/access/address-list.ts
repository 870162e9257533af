import { BlockList, isIPv6 } from 'node:net';

function getFamily(address: string): 'ipv4' | 'ipv6' {
  return isIPv6(address) ? 'ipv6' : 'ipv4';
}

/** A set of IP addresses and CIDR ranges. */
export class AddressList {
  private readonly ranges = new BlockList();

  constructor(entries: string[]) {
    for (const entry of entries) {
      const [address = '', prefixLength] = entry.split('/');
      if (prefixLength) this.ranges.addSubnet(address, Number(prefixLength), getFamily(address));
      else this.ranges.addAddress(address, getFamily(address));
    }
  }

  hasAddress(address: string): boolean {
    return this.ranges.check(address, getFamily(address));
  }
}
