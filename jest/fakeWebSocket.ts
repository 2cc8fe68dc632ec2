/** Connects to nothing. A test plays the server through `FakeWebSocket.latest`. */
export class FakeWebSocket {
  static latest: FakeWebSocket;

  readonly url: string;
  readonly protocols: string[];
  isClosed = false;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(url: string, protocols: string[]) {
    this.url = url;
    this.protocols = protocols;
    FakeWebSocket.latest = this;
  }

  receiveMessage(message: unknown) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  close() {
    this.isClosed = true;
    this.onclose?.();
  }
}
