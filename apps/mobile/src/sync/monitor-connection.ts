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
 * Requests `/health` after 2 s, and again 2 s after each probe settles, which tells a slow server from a hung connection.
 * Calls `onStall` if no probe gets a response, of any status, in time. Returns the function that stops it.
 */
export function monitorConnection({ fetch, serverUrl, getTimeoutMs, onStall }: MonitorOptions): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let probeTimer = setTimeout(sendProbe, PROBE_DELAY_MS);
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function sendProbe(): void {
    stallTimer ??= setTimeout(onStall, getTimeoutMs());
    // A failed probe leaves `stallTimer` running, since the monitored request can still complete on its own socket.
    void fetch(`${serverUrl}/health`, { method: 'GET', headers: {}, signal })
      .then(clearStallTimer, noop)
      .then(scheduleNextProbe);
  }

  function clearStallTimer(): void {
    clearTimeout(stallTimer);
    stallTimer = undefined;
  }

  function scheduleNextProbe(): void {
    if (!signal.aborted) probeTimer = setTimeout(sendProbe, PROBE_DELAY_MS);
  }

  return () => {
    clearTimeout(probeTimer);
    clearStallTimer();
    controller.abort();
  };
}
