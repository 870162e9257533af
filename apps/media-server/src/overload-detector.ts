const TICK_INTERVAL_MS = 500;
export const MAX_TICK_GAP_MS = 1500;

/**
 * Node handles queued packets before it runs timers. Without enough CPU, the backlog would delay
 * heartbeats until every client disconnects at once, so forwarding pauses while timers are late.
 */
export class OverloadDetector {
  private lastTickTimeMs = performance.now();
  private readonly timer = setInterval(() => {
    this.lastTickTimeMs = performance.now();
  }, TICK_INTERVAL_MS);

  isOverloaded(): boolean {
    return performance.now() - this.lastTickTimeMs > MAX_TICK_GAP_MS;
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
