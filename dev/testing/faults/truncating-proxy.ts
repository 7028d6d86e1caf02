import { EventEmitter, once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { noop } from 'es-toolkit';

/** A TCP proxy on loopback. It emits `request` each time that a client sends data. */
export class TruncatingProxy extends EventEmitter<{ request: [] }> {
  url = '';
  targetPort = 0;
  private pendingFractions: number[] = [];
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer((socket) => this.forwardConnection(socket));

  static async start(): Promise<TruncatingProxy> {
    const proxy = new TruncatingProxy();
    await once(proxy.server.listen(0, '127.0.0.1'), 'listening');
    proxy.url = `http://127.0.0.1:${(proxy.server.address() as AddressInfo).port}`;
    return proxy;
  }

  /** Closes the connections of the next responses, each after that fraction of its first packet. */
  truncateResponses(fractions: number[]): void {
    this.pendingFractions = [...fractions];
  }

  close(): void {
    this.server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  private forwardConnection(client: Socket): void {
    const upstream = connect(this.targetPort, '127.0.0.1');
    this.sockets.add(client);
    // Each error is followed by `close`, which passes it on to the other side.
    client.on('error', noop).on('close', () => {
      this.sockets.delete(client);
      upstream.destroy();
    });
    upstream.on('error', noop).on('close', () => client.destroySoon());

    client.on('data', (chunk) => {
      upstream.write(chunk);
      this.emit('request');
    });
    upstream.on('data', (chunk: Buffer) => {
      const fraction = this.pendingFractions.shift();
      client.write(chunk.subarray(0, Math.floor(chunk.length * (fraction ?? 1))));
      if (fraction !== undefined) upstream.destroy();
    });
  }
}
