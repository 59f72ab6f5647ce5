import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import { signOut, useSession } from '@/store/session-store';

/** The server no longer knows this token. A late word about an earlier session changes nothing. */
export function expireSession(token: string): void {
  if (useSession.getState().token !== token) return;
  showToast(t('shell.sessionEnded'));
  void signOut();
}
