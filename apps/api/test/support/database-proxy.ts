import { EventEmitter, once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { onTestFinished } from 'vitest';
import { listenOnLoopback } from './listen.js';
import { TEST_DATABASE_URL } from './test-database.js';

/** A TCP proxy in front of the test database, which can go offline or hold a statement back. */
export class DatabaseProxy {
  private readonly proxyUrl = new URL(TEST_DATABASE_URL);
  private readonly server = createServer((socket) => this.forwardConnection(socket));
  private readonly sockets = new Set<Socket>();
  private readonly events = new EventEmitter();
  private heldSqlFragment?: string;

  /** Starts a proxy that goes offline when the current test ends. */
  static async start(): Promise<DatabaseProxy> {
    const proxy = new DatabaseProxy();
    proxy.proxyUrl.host = `127.0.0.1:${await listenOnLoopback(proxy.server)}`;
    onTestFinished(() => proxy.goOffline());
    return proxy;
  }

  get databaseUrl(): string {
    return this.proxyUrl.href;
  }

  /** Drops every connection and refuses new ones. */
  goOffline(): void {
    this.server.close();
    for (const socket of this.sockets) socket.destroy();
  }

  async goOnline(): Promise<void> {
    await listenOnLoopback(this.server, Number(this.proxyUrl.port));
  }

  /** Holds back the next statement that contains `sqlFragment`. Resolves, once it arrives, to a function that sends it. */
  async holdStatement(sqlFragment: string): Promise<() => void> {
    this.heldSqlFragment = sqlFragment;
    const [releaseStatement] = await once(this.events, 'held');
    return releaseStatement;
  }

  private forwardConnection(socket: Socket): void {
    const statementFilter = new Transform({
      transform: (chunk: Buffer, _encoding, forwardChunk) => {
        if (!this.heldSqlFragment || !chunk.includes(this.heldSqlFragment)) return forwardChunk(null, chunk);
        this.heldSqlFragment = undefined;
        this.events.emit('held', () => forwardChunk(null, chunk));
      },
    });
    const { hostname, port } = new URL(TEST_DATABASE_URL);
    const databaseSocket = connect({ host: hostname, port: Number(port || 3306), noDelay: true });
    this.sockets.add(socket.setNoDelay());
    pipeline(socket, statementFilter, databaseSocket, socket, () => this.sockets.delete(socket));
  }
}
