import { formatPhone, normalisePhone } from '@humraah/contract';
import { changeRole } from '../service/staff/change-role';
import { runCommand, withDatabase } from './run-command';

const USAGE = `Usage: npm run staff:grant -- PHONE    make a user a verifier
       npm run staff:revoke -- PHONE   take the role away
PHONE is the 10-digit mobile number that they sign in with.`;

// A phone number that is typed with spaces arrives as several arguments.
const [verb, ...typed] = process.argv.slice(2);
const phone = normalisePhone(typed.join(' '));
if (!phone) {
  console.error(USAGE);
  process.exit(1);
}

await runCommand('Nothing was changed.', async () => {
  const isVerifier = verb === 'grant';
  const user = await withDatabase((db) => changeRole(db, phone, isVerifier, new Date()));
  if (!user) throw new Error(`Nobody has signed in with ${formatPhone(phone)} yet.`);
  console.log(
    `${user.name} (${formatPhone(phone)}) is ${isVerifier ? 'now' : 'no longer'} a verifier.`,
  );
});
