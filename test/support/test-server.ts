import { randomBytes } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { createLogger, type WallClock } from '@all-one/node-service';
import { type Config, environmentSchema } from '@all-one/server/config';
import { storeSignInCode } from '@all-one/server/features/auth/sign-in-code-repository';
import { hashSignInCode } from '@all-one/server/features/auth/sign-in-service';
import { type RunningServer, type ServerOptions, startServer } from '@all-one/server/start-server';
import {
  copyTemporaryDatabase,
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '../../dev/database';
import { FakeSmtpServer } from '../../dev/fakes/fake-smtp-server';
import { findFreePort } from '../../dev/find-free-port';
import { createTemporaryDirectory } from './temporary-directory';
import { waitUntil } from './wait-until';

interface TestServerOptions extends Pick<ServerOptions, 'apns' | 'extendApp'> {
  /** `RATE_LIMIT_MULTIPLIER` defaults to 1000, so that no test reaches a limit by accident. */
  config?: Partial<Config>;
  /** The base of the server's time. By default it is constant, except for `advanceTime`. */
  clock?: WallClock;
}

/** A benchmark runs without the global setup, and so has no template. */
function createTestDatabase() {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  return templateName ? copyTemporaryDatabase(templateName) : createTemporaryDatabase();
}

/** The real server on loopback, with its own database, storage directory and fake SMTP server. */
export class TestServer {
  readonly smtp = new FakeSmtpServer();
  readonly logLines: string[] = [];
  readonly clock: WallClock = { now: () => this.getTime() };
  config: Config;
  private database?: TemporaryDatabase;
  private runningServer: RunningServer;
  private readonly startTime = new Date();
  private timeOffsetMs = 0;

  constructor(private readonly options: TestServerOptions) {}

  get url() {
    return this.runningServer.url;
  }

  get context() {
    return this.runningServer.context;
  }

  async start() {
    if (!this.options.config?.DATABASE_URL) this.database = await createTestDatabase();
    this.config = environmentSchema.parse({
      DATABASE_URL: this.database?.url,
      SMTP_URL: await this.smtp.start(),
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_SECRET: randomBytes(32).toString('hex'),
      SIP_SECRET: randomBytes(32).toString('hex'),
      SIP_DOMAIN: 'sip.example.org',
      PORT: 0,
      STORAGE_DIRECTORY: await createTemporaryDirectory('storage'),
      RATE_LIMIT_MULTIPLIER: 1000,
      ...this.options.config,
    });
    this.runningServer = await this.startProcess(await findFreePort());
  }

  async stop() {
    await this.runningServer.stop();
    await this.smtp.stop();
    await this.database?.drop();
    await rm(this.config.STORAGE_DIRECTORY, { recursive: true });
  }

  /** Starts another server on the same database and storage. The caller stops it. */
  startProcess(port = 0) {
    return startServer({
      config: { ...this.config, PORT: port },
      apns: this.options.apns,
      clock: this.clock,
      logger: createLogger('debug', { write: (line) => this.logLines.push(line) }),
      extendApp: this.options.extendApp,
    });
  }

  /** Stops the server, runs `whileStopped`, and starts the server again at the same address. */
  async restart(whileStopped?: () => unknown) {
    const port = Number(new URL(this.url).port);
    await this.runningServer.stop();
    await whileStopped?.();
    this.runningServer = await this.startProcess(port);
  }

  getTime() {
    const baseTime = this.options.clock?.now() ?? this.startTime;
    return new Date(baseTime.getTime() + this.timeOffsetMs);
  }

  advanceTime(durationMs: number) {
    this.timeOffsetMs += durationMs;
  }

  /** Makes `code` valid for `email` without sending an email, and returns it. */
  async issueSignInCode(email: string, code = '123456') {
    const { database, keys } = this.context;
    await storeSignInCode(database, email, hashSignInCode(keys, email, code), this.getTime());
    return code;
  }

  async queryRows(sql: string, parameters: unknown[] = []) {
    const { rows } = await this.context.pool.query(sql, parameters);
    return rows;
  }

  /** Waits until every job that is due by the server's time has run, with the jobs that it adds. */
  async runDueJobs() {
    await waitUntil(async () => {
      const jobs = await this.queryRows(
        'SELECT id FROM graphile_worker.jobs WHERE run_at <= greatest(now(), $1)',
        [this.getTime()],
      );
      await this.queryRows('SELECT FROM graphile_worker.reschedule_jobs($1, run_at := now())', [
        jobs.map((job) => job.id),
      ]);
      return jobs.length === 0;
    });
  }

  async listStoredFileNames() {
    const entries = await readdir(this.config.STORAGE_DIRECTORY, {
      recursive: true,
      withFileTypes: true,
    });
    return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
  }
}

export async function startTestServer(options: TestServerOptions = {}) {
  const server = new TestServer(options);
  await server.start();
  return server;
}
