import { computeBackoffMs } from '@/lib/utils/backoff';

import type { LiveSubscription, LiveUpdate } from './schema';

export interface LiveListeners {
  onUpdate: (update: LiveUpdate) => void;
  /** Updates may have been missed while the socket was down. */
  onReconnect: () => void;
}

export interface LiveSocket {
  setClubIds(clubIds: string[]): void;
  close(): void;
}

/** Opens the live-update socket, and reopens it with backoff until `close` is called. */
export function openLiveSocket(baseUrl: string, listeners: LiveListeners): LiveSocket {
  let socket: WebSocket;
  let subscription: LiveSubscription = { clubIds: [] };
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function sendSubscription() {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(subscription));
    }
  }

  function connect() {
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => {
      sendSubscription();
      if (failureCount > 0) {
        listeners.onReconnect();
      }
      failureCount = 0;
    };
    socket.onmessage = (message) => listeners.onUpdate(JSON.parse(message.data) as LiveUpdate);
    socket.onclose = () => {
      reconnectTimer = setTimeout(connect, computeBackoffMs(failureCount));
      failureCount += 1;
    };
  }

  connect();
  return {
    setClubIds(clubIds) {
      subscription = { clubIds };
      sendSubscription();
    },
    close() {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    },
  };
}
