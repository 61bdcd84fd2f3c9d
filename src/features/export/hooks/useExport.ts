import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppStore } from '../../../store/hooks';
import { selectToken } from '../../../store/session/selectors';
import { selectIsOnline } from '../../../store/sync/selectors';
import { syncNow } from '../../../store/sync/thunks';

type ExportStatus = 'idle' | 'syncing' | 'downloading' | 'failed';

/** Syncs, downloads the export and opens the share sheet. Leaving the screen cancels it. */
export function useExport(): { status: ExportStatus; startExport(): Promise<void> } {
  const { t } = useTranslation();
  const { apiUrl, sharing } = useServices();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [status, setStatus] = useState<ExportStatus>('idle');
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function confirmUnsyncedExport(): Promise<boolean> {
    return confirm({
      title: t('export.unsynced.title'),
      message: t('export.unsynced.message'),
      confirmLabel: t('export.unsynced.confirm'),
      icon: 'cloud-alert-outline',
    });
  }

  async function runExport(signal: AbortSignal): Promise<ExportStatus> {
    setStatus('syncing');
    const isSynced = await dispatch(syncNow());
    const state = store.getState();
    const token = selectToken(state);
    if (signal.aborted || token === null || !selectIsOnline(state)) return 'failed';
    if (!isSynced && !(await confirmUnsyncedExport())) return 'idle';

    setStatus('downloading');
    const file = await sharing.downloadFile({
      url: `${apiUrl}/export`,
      token,
      fileName: `ironline-${selectToday(state)}.zip`,
      mimeType: 'application/zip',
      signal,
    });
    await sharing.shareFile(file);
    return 'idle';
  }

  async function startExport(): Promise<void> {
    controllerRef.current = new AbortController();
    setStatus(await runExport(controllerRef.current.signal).catch(() => 'failed' as const));
  }

  return { status, startExport };
}
