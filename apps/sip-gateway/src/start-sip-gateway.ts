import { type Clock, systemClock } from '@all-one/common';
import type { Logger } from '@all-one/node-service';
import { AddressList } from './access/address-list';
import { Authenticator } from './access/authenticator';
import { ConcurrencyLimit } from './access/concurrency-limit';
import { SourceLimits } from './access/source-limits';
import { CallRegistry } from './calls/call-registry';
import type { Config } from './config';
import type { GatewayContext } from './gateway-context';
import { handleRequest } from './handle-request';
import { PortPool } from './rtp/port-pool';
import { ServerApi } from './server-api';
import { TransactionLayer } from './sip/transaction-layer';
import { startListeners } from './transport/start-listeners';

export interface SipGatewayOptions {
  config: Config;
  logger: Logger;
  /** The clock of signalling and tokens. Audio always runs on the system clock. */
  clock: Clock;
}

export interface RunningSipGateway {
  /** Refuses new calls, ends the current ones on both sides, and closes the sockets. */
  stop(): Promise<void>;
}

function createContext({ config, logger, clock }: SipGatewayOptions): GatewayContext {
  const serverApi = new ServerApi(config, clock);
  const trustedProxies = new AddressList(config.SIP_TRUSTED_PROXIES);
  const context: GatewayContext = {
    config,
    logger,
    clocks: { signalling: clock, audio: systemClock },
    serverApi,
    transactions: new TransactionLayer(clock, (transaction) => {
      void handleRequest(context, transaction);
    }),
    trustedProxies,
    sourceLimits: new SourceLimits(clock, trustedProxies, config.SIP_MAX_MESSAGES_PER_SECOND),
    authenticator: new Authenticator(clock, serverApi),
    callLimit: new ConcurrencyLimit(config.SIP_MAX_CALLS, config.SIP_MAX_CALLS_PER_ENDPOINT),
    ports: new PortPool(config.SIP_HOST, config.SIP_RTP_MIN_PORT, config.SIP_RTP_MAX_PORT),
    calls: new CallRegistry(),
  };
  return context;
}

/** Starts one gateway. It contacts the server only for requests, so either can start first. */
export async function startSipGateway(options: SipGatewayOptions): Promise<RunningSipGateway> {
  const { config, logger, sourceLimits, transactions, calls } = createContext(options);
  const stopListeners = await startListeners(config, sourceLimits, (data, flow) => {
    try {
      transactions.receiveMessage(data, flow);
    } catch (error) {
      logger.error({ err: error }, 'Unexpected error in a SIP message');
    }
  });
  logger.info({ port: config.SIP_PORT }, 'SIP gateway listening');

  return {
    async stop() {
      await calls.close();
      stopListeners();
      transactions.stop();
    },
  };
}
