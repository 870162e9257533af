import { FakeNetwork } from '@all-one/test-support/fake-network';

export type Fault = 'none' | 'drop' | 'duplicate' | 'reorder';

/** Applies `faults` in rotation to the socket frames of both directions. */
export class FaultyNetwork extends FakeNetwork {
  faults: Fault[] = ['none'];
  private frameCount = 0;
  private readonly delayedDeliveries: (() => void)[] = [];

  override routeFrame = (_frame: string, deliverFrame: () => void) => {
    const fault = this.faults[this.frameCount++ % this.faults.length];
    if (fault === 'drop') return;
    if (fault === 'reorder') return void this.delayedDeliveries.push(deliverFrame);

    deliverFrame();
    if (fault === 'duplicate') deliverFrame();
    for (const deliverDelayedFrame of this.delayedDeliveries.splice(0).reverse()) {
      deliverDelayedFrame();
    }
  };
}
