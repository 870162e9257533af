import type { Logger } from '@all-one/node-service';
import type { AddressList } from './access/address-list';
import type { Authenticator } from './access/authenticator';
import type { ConcurrencyLimit } from './access/concurrency-limit';
import type { SourceLimits } from './access/source-limits';
import type { CallRegistry } from './calls/call-registry';
import type { Config } from './config';
import type { GatewayClocks } from './gateway-clocks';
import type { PortPool } from './rtp/port-pool';
import type { ServerApi } from './server-api';
import type { TransactionLayer } from './sip/transaction-layer';

/** What all requests and calls of one gateway share. */
export interface GatewayContext {
  config: Config;
  logger: Logger;
  clocks: GatewayClocks;
  serverApi: ServerApi;
  transactions: TransactionLayer;
  trustedProxies: AddressList;
  sourceLimits: SourceLimits;
  authenticator: Authenticator;
  callLimit: ConcurrencyLimit;
  ports: PortPool;
  calls: CallRegistry;
}
