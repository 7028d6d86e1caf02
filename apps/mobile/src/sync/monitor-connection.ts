import { noop } from 'es-toolkit/function';
import type { Fetch } from '../services/services.ts';

const PROBE_DELAY_MS = 2000;

interface MonitorOptions {
  fetch: Fetch;
  serverUrl: string;
  /** Returns how long the next probe may go without a response. */
  getTimeoutMs: () => number;
  onStall: () => void;
}

/**
 * Requests `/health` after 2 s, and again 2 s after each response of any status, which tells a slow server from a hung
 * connection. Calls `onStall` if a probe gets no response in time. Returns the function that stops it.
 */
export function monitorConnection({ fetch, serverUrl, getTimeoutMs, onStall }: MonitorOptions): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let timer = setTimeout(sendProbe, PROBE_DELAY_MS);

  function sendProbe(): void {
    timer = setTimeout(onStall, getTimeoutMs());
    // A failed probe leaves the timer running, since the monitored request can still complete on its own socket.
    fetch(`${serverUrl}/health`, { method: 'GET', headers: {}, signal }).then(scheduleNextProbe, noop);
  }

  function scheduleNextProbe(): void {
    clearTimeout(timer);
    if (!signal.aborted) timer = setTimeout(sendProbe, PROBE_DELAY_MS);
  }

  return () => {
    clearTimeout(timer);
    controller.abort();
  };
}
