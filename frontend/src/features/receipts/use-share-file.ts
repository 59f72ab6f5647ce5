import type { UseMutationResult } from '@tanstack/react-query';

import { useAction } from '@/api/use-action';
import { showToast } from '@/components';
import { device } from '@/device/current';
import type { SharedFile } from '@/device/device';
import { t } from '@/i18n';

/** Fetches a file from the server, and hands it to the phone's share sheet. */
export function useShareFile<Input>(
  fetchFile: (input: Input) => Promise<SharedFile>,
): UseMutationResult<SharedFile, Error, Input> {
  return useAction(fetchFile, {
    // The sheet is not awaited, because it stays open for as long as the user likes.
    onSuccess: (file) =>
      void device()
        .files.share(file)
        .catch(() => showToast(t('receipts.notShared'))),
  });
}
