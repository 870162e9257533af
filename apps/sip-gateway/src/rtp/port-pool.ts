import { randomInt } from 'node:crypto';
import type { Socket } from 'node:dgram';
import { bindUdpSocket } from '../transport/udp-socket';

const MAX_BIND_ATTEMPTS = 20;

/** RTP on an even port, and RTCP on the next. */
export interface MediaSockets {
  rtpSocket: Socket;
  rtcpSocket: Socket;
  close(): void;
}

/** Allocates the least recently used ports, so that a call's late packets do not reach the next. */
export class PortPool {
  private readonly freePorts: number[];

  constructor(
    private readonly address: string,
    minPort: number,
    maxPort: number,
  ) {
    const ports = [];
    for (let port = minPort + (minPort % 2); port < maxPort; port += 2) ports.push(port);
    // Phones may still be sending to the ports that the previous process used first.
    const firstIndex = randomInt(ports.length);
    this.freePorts = [...ports.slice(firstIndex), ...ports.slice(0, firstIndex)];
  }

  /** Skips ports that another program uses. Returns null if none is free. */
  async openSockets(): Promise<MediaSockets | null> {
    for (let attemptCount = 0; attemptCount < MAX_BIND_ATTEMPTS; attemptCount++) {
      const port = this.freePorts.shift();
      if (port === undefined) break;
      const rtpSocket = await this.bindPort(port);
      const rtcpSocket = await this.bindPort(port + 1);
      const closeSockets = (): void => {
        rtpSocket?.close();
        rtcpSocket?.close();
        this.freePorts.push(port);
      };
      if (rtpSocket && rtcpSocket) return { rtpSocket, rtcpSocket, close: closeSockets };
      closeSockets();
    }
    return null;
  }

  private bindPort(port: number): Promise<Socket | null> {
    return bindUdpSocket({ address: this.address, port }).catch(() => null);
  }
}
