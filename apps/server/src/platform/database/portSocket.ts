import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';

/** As much of a TCP socket as `pg` uses, carried over a port to another thread. */
export class PortSocket extends Duplex {
  constructor(private readonly port: MessagePort) {
    super();
    port.on('message', (bytes: Uint8Array) => this.push(bytes));
    port.on('close', () => this.destroy());
  }

  connect() {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay() {}

  ref() {
    this.port.ref();
  }

  unref() {
    this.port.unref();
  }

  override _read() {}

  /** `pg` corks the parts of a query, so a whole query crosses in one message. */
  override _writev(writes: { chunk: Buffer }[], done: () => void) {
    // Copied, since posting a slice of Node's shared buffer would clone all of it.
    this.port.postMessage(new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk))));
    done();
  }

  override _final(done: () => void) {
    this.port.close();
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void) {
    this.port.close();
    done(error);
  }
}
