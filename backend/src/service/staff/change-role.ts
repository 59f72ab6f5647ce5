import type { Database } from '../../dao/db';
import { insertStaffAction } from '../../dao/staff-action-dao';
import { setVerifierRole } from '../../dao/standing-dao';
import type { UserRow } from '../../dao/user-dao';

/**
 * Returns nothing for a number without an account, so a typo cannot hand the role to whoever signs
 * up.
 */
export function changeRole(
  db: Database,
  phone: string,
  isVerifier: boolean,
  now: Date,
): Promise<UserRow | undefined> {
  return db.transaction(async (tx) => {
    const user = await setVerifierRole(tx, phone, isVerifier);
    const action = isVerifier ? 'grant_role' : 'revoke_role';
    if (user) await insertStaffAction(tx, { staffId: null, action, userId: user.id }, now);
    return user;
  });
}
