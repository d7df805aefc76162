/** `sessionRejected` is a 401 for the current token. */
type ConnectionEvent = 'unreachable' | 'timeout' | 'sessionRejected';

export type Connection = ReturnType<typeof createConnection>;

/** The state that every request shares: the server's address, the token and who is listening. */
export function createConnection(baseUrl: string) {
  let sessionToken: string | null = null;
  const listeners: Record<ConnectionEvent, Set<() => void>> = {
    unreachable: new Set(),
    timeout: new Set(),
    sessionRejected: new Set(),
  };

  return {
    baseUrl,
    setToken(token: string | null): void {
      sessionToken = token;
    },
    getToken(): string | null {
      return sessionToken;
    },
    getAuthHeaders(token = sessionToken): Record<string, string> {
      return token ? { Authorization: `Bearer ${token}` } : {};
    },
    subscribe(event: ConnectionEvent, listener: () => void): () => void {
      listeners[event].add(listener);
      return () => listeners[event].delete(listener);
    },
    emit(event: ConnectionEvent): void {
      listeners[event].forEach((listener) => listener());
    },
  };
}
