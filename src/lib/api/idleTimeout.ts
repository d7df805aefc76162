/** Its `signal` aborts with `parentSignal`, or `timeoutMs` after the start or the last `restart`. */
export function startIdleTimeout(timeoutMs: number, parentSignal?: AbortSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  parentSignal?.addEventListener('abort', abort);
  if (parentSignal?.aborted) {
    abort();
  }

  return {
    signal: controller.signal,
    restart(): void {
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    clear(): void {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', abort);
    },
  };
}
