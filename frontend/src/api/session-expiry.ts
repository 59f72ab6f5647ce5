import { showToast } from '@/components/toast';
import { t } from '@/i18n';
import { signOut, useSession } from '@/store/session-store';

/** Signs out when the server refuses the current token. An earlier session's token is ignored. */
export function expireSession(token: string): void {
  if (useSession.getState().token !== token) return;
  showToast(t('shell.sessionEnded'));
  void signOut();
}
