import type { ArchiveRequest } from '@trade-service/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useLeaveGuard } from '../../ui/forms/use-leave-guard.ts';
import { describeFailure, useConcurrentAction } from '../../ui/use-action.ts';
import { downloadArchive, type DownloadProgress } from './download-archive.ts';

export type ExportState =
  | { status: 'idle' }
  /** `progress` is null until the download starts. */
  | { status: 'running'; progress: DownloadProgress | null }
  | { status: 'failed'; message: string }
  | { status: 'ready'; uri: string };

export interface ArchiveExport {
  state: ExportState;
  startExport: () => void;
  /** Aborts a running export, and returns to `idle`. */
  resetExport: () => void;
  shareArchive: (uri: string) => void;
}

/** Downloads an archive and opens the share sheet. Leaving the screen asks first, then aborts the download. */
export function useArchiveExport(request: ArchiveRequest, fileName: string): ArchiveExport {
  const { feedback, fileDownloader, fileSharer } = useServices();
  const account = useAccount();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  useLeaveGuard(state.status === 'running', () =>
    feedback.confirm({
      title: 'Stop the export?',
      message: "It hasn't finished yet.",
      confirmLabel: 'Stop',
      cancelLabel: 'Keep going',
      isDestructive: true,
    }),
  );

  const shareArchive = useConcurrentAction((uri: string) => fileSharer.share(uri, 'zip'));

  async function runExport(signal: AbortSignal): Promise<void> {
    const updateState = (nextState: ExportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    updateState({ status: 'running', progress: null });
    try {
      const onProgress = (progress: DownloadProgress): void => updateState({ status: 'running', progress });
      const uri = await downloadArchive(account, fileDownloader, { request, fileName, signal, onProgress });
      updateState({ status: 'ready', uri });
      if (!signal.aborted) shareArchive(uri);
    } catch (error) {
      updateState({ status: 'failed', message: describeFailure(error) });
    }
  }

  return {
    state,
    shareArchive,
    startExport() {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      void runExport(controllerRef.current.signal);
    },
    resetExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
