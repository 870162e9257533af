import { once } from 'node:events';
import { createServer } from 'node:http';
import { StartupError, type StopTask } from '@all-one/node-service';
import { SECOND_MS } from '@all-one/protocol';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { App } from './http/create-app';

const DURATION_BUCKETS_SECONDS = [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10];

/** One server process's Prometheus metrics. A label is never an id or user input. */
export class Metrics {
  private readonly registry = new Registry();

  readonly commandDurations = new Histogram({
    name: 'all_one_socket_command_duration_seconds',
    help: 'Socket commands, by type and by "ok" or error code',
    labelNames: ['type', 'result'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  private readonly requestDurations = new Histogram({
    name: 'all_one_http_request_duration_seconds',
    help: 'HTTP requests, by route pattern and status',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [this.registry],
  });

  observeRequests(app: App): void {
    app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
      const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
      this.requestDurations.observe(labels, reply.elapsedTime / SECOND_MS);
      done();
    });
  }

  /** `readValue` runs at each scrape. If it rejects, only this gauge is NaN. */
  addGauge(name: string, help: string, readValue: () => number | Promise<number>): void {
    new Gauge({
      name: `all_one_${name}`,
      help,
      registers: [this.registry],
      async collect() {
        this.set(await Promise.resolve(readValue()).catch(() => NaN));
      },
    });
  }

  /** Serves the metrics on a port of their own, which the reverse proxy does not publish. */
  async startServing(host: string, port: number): Promise<StopTask> {
    const { registry } = this;
    collectDefaultMetrics({ register: registry });
    const server = createServer((_request, response) => {
      void registry.metrics().then((text) => {
        response.setHeader('content-type', registry.contentType).end(text);
      });
    });
    await once(server.listen(port, host), 'listening').catch((error: unknown) => {
      throw new StartupError(`Cannot serve metrics (${String(error)}). Check METRICS_PORT.`);
    });
    return () => server[Symbol.asyncDispose]();
  }
}
