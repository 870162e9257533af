import { createLogger, systemWallClock } from '@all-one/node-service';
import type { Config } from '@all-one/server/config';
import { createDatabase, createPool } from '@all-one/server/infrastructure/database/database';
import { deriveSecretKeys } from '@all-one/server/infrastructure/secret-keys';
import { TestServer } from '@all-one/test-support/test-server';
import pg from 'pg';
import { afterAll, onTestFinished } from 'vitest';
import { findFreePort } from '../../../dev/find-free-port';
import { AppProcess } from './app-process';
import { TcpProxy } from './tcp-proxy';

/** The server's production build, with a proxy in each of its network paths. */
export class ProductionServer extends TestServer {
  app: AppProcess;
  clientProxy: TcpProxy;
  databaseProxy: TcpProxy;
  smtpProxy: TcpProxy;
  private metricsPort: number;

  constructor(
    config: Partial<Config>,
    /** The hook in which the server, and what was started for it, stops. */
    readonly registerCleanup: typeof onTestFinished | typeof afterAll,
  ) {
    super({ config, clock: systemWallClock });
  }

  override async start() {
    await super.start();
    this.registerCleanup(() => this.stop());
    return this;
  }

  override async startProcess() {
    const { DATABASE_URL, SMTP_URL, SECRET_KEY } = this.config;
    const port = this.config.PORT || (await findFreePort());
    const url = `http://127.0.0.1:${port}`;
    const databaseAddress = new pg.Client(DATABASE_URL);
    this.metricsPort = await findFreePort();
    this.clientProxy = await this.startProxy(url);
    this.databaseProxy = await this.startProxy(
      `tcp://${databaseAddress.host}:${databaseAddress.port}`,
    );
    this.smtpProxy = await this.startProxy(SMTP_URL);

    const settings = {
      ...this.config,
      PORT: port,
      METRICS_PORT: this.metricsPort,
      DATABASE_URL: this.databaseProxy.redirectUrl(DATABASE_URL),
      SMTP_URL: this.smtpProxy.redirectUrl(SMTP_URL),
    };
    this.app = new AppProcess('server', settings, this.logLines);
    await this.app.start();

    // The test's own connections bypass the proxy.
    const pool = createPool(DATABASE_URL, createLogger('silent'));
    const context = { pool, database: createDatabase(pool), keys: deriveSecretKeys(SECRET_KEY) };
    const stopProcess = () => Promise.all([this.app.stop('SIGKILL'), pool.end()]);
    return { url: this.clientProxy.redirectUrl(url), context, stop: stopProcess };
  }

  startProxy(targetUrl: string) {
    return TcpProxy.start(targetUrl, this.registerCleanup);
  }

  async readMetric(name: string) {
    const response = await fetch(`http://127.0.0.1:${this.metricsPort}/metrics`);
    return Number(new RegExp(`^${name} (.+)$`, 'm').exec(await response.text())[1]);
  }
}

/** The server stops when the test ends. */
export function startProductionServer(config: Partial<Config> = {}) {
  return new ProductionServer(config, onTestFinished).start();
}

/** The server stops after the file's tests. */
export function startProductionServerForFile(config: Partial<Config> = {}) {
  return new ProductionServer(config, afterAll).start();
}
