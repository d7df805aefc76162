import { openLiveSocket } from '../liveSocket';

class TestSocket {
  static OPEN = 1;
  static instances: TestSocket[] = [];
  readyState = TestSocket.OPEN;
  onopen?: () => void;
  onclose?: () => void;
  send = jest.fn();
  close = () => this.onclose?.();

  constructor() {
    TestSocket.instances.push(this);
  }
}

function openTestSocket() {
  const listeners = { onUpdate: jest.fn(), onReconnect: jest.fn() };
  return { ...listeners, socket: openLiveSocket('https://api.example.com', listeners) };
}

function dropAndReopen() {
  TestSocket.instances.at(-1)?.close();
  jest.runOnlyPendingTimers();
  TestSocket.instances.at(-1)?.onopen?.();
}

beforeEach(() => {
  TestSocket.instances = [];
  Object.assign(globalThis, { WebSocket: TestSocket });
});

test('a reopened socket subscribes again', () => {
  openTestSocket().socket.setClubIds(['club-1']);

  dropAndReopen();

  expect(TestSocket.instances[1]?.send).toHaveBeenCalledWith('{"clubIds":["club-1"]}');
});

test('a reopened socket reports that updates may have been missed', () => {
  const { onReconnect } = openTestSocket();

  dropAndReopen();

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('a socket that the app closed stays closed', () => {
  openTestSocket().socket.close();

  jest.runOnlyPendingTimers();

  expect(TestSocket.instances).toHaveLength(1);
});
