import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Forwards loopback connections to one of the test's own servers, and breaks them on request. */
export class TcpProxy {
  /** What happens to a new connection. */
  private mode: 'forward' | 'reset' | 'stall' = 'forward';
  private readonly peersBySocket = new Map<Socket, Socket | null>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.acceptSocket(socket));

  private constructor(private readonly targetUrl: URL) {}

  /** The proxy stops when the test ends, or with `afterAll` when the file's tests end. */
  static async start(targetUrl: string, registerCleanup = onTestFinished) {
    const proxy = new TcpProxy(new URL(targetUrl));
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    registerCleanup(() => {
      proxy.cutConnections();
      proxy.server.close();
    });
    return proxy;
  }

  get port() {
    return (this.server.address() as AddressInfo).port;
  }

  /** Returns `url` with this proxy's host and port. */
  redirectUrl(url: string) {
    const redirectedUrl = new URL(url);
    redirectedUrl.host = `127.0.0.1:${this.port}`;
    return redirectedUrl.href.replace(/\/$/, '');
  }

  /** Resets every connection, and each new one until `restoreConnections`. */
  cutConnections() {
    this.mode = 'reset';
    for (const socket of this.peersBySocket.keys()) socket.destroy();
  }

  /** Stops forwarding on every connection permanently without closing it, as a lost route does. */
  stallConnections() {
    this.mode = 'stall';
    for (const socket of this.peersBySocket.keys()) {
      this.peersBySocket.set(socket, null);
      socket.unpipe().pause();
    }
  }

  restoreConnections() {
    this.mode = 'forward';
  }

  private acceptSocket(socket: Socket) {
    if (this.mode === 'reset') return socket.destroy();
    if (this.mode === 'stall') return this.trackSocket(socket, null);
    const { hostname, port } = this.targetUrl;
    const targetSocket = connect({ host: hostname, port: Number(port), noDelay: true });
    this.trackSocket(socket, targetSocket);
    this.trackSocket(targetSocket, socket);
  }

  private trackSocket(socket: Socket, peer: Socket | null) {
    this.peersBySocket.set(socket, peer);
    if (peer) socket.pipe(peer);
    socket.on('error', () => this.peersBySocket.get(socket)?.destroy());
    socket.on('close', () => this.peersBySocket.delete(socket));
  }
}
