import type { LegalPage } from '@humraah/contract';

import { showToast } from '@/components';
import { device } from '@/device/current';
import { getLanguage, t } from '@/i18n';

export function openLegalPage(page: LegalPage): Promise<void> {
  const url = `${device().apiUrl}/${page}?lang=${getLanguage()}`;
  return openOrCopy(url, url);
}

/** Opens an address in another app. If the phone has no app for it, `text` is copied instead. */
export async function openOrCopy(url: string, text: string): Promise<void> {
  const { links } = device();
  if (await links.open(url)) return;
  await links.copy(text);
  showToast(t('profile.help.copied', { text }), { kind: 'success' });
}
