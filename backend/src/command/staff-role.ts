import { formatPhone, normalisePhone } from '@humraah/contract';
import { databaseSettings } from '../config/config';
import { readSettings } from '../config/read-settings';
import { createLog } from '../create-log';
import { openDatabase } from '../dao/db';
import { changeRole } from '../service/staff/change-role';

const USAGE = `Usage: npm run staff:grant -- PHONE    make a user a verifier
       npm run staff:revoke -- PHONE   take the role away
PHONE is the 10-digit mobile number that they sign in with.`;

async function run(phone: string, isVerifier: boolean): Promise<void> {
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const db = openDatabase(DATABASE_URL, createLog('error'));
  try {
    const user = await changeRole(db, phone, isVerifier, new Date());
    if (!user) throw new Error(`Nobody has signed in with ${formatPhone(phone)} yet.`);
    console.log(
      `${user.name} (${formatPhone(phone)}) is ${isVerifier ? 'now' : 'no longer'} a verifier.`,
    );
  } finally {
    await db.close();
  }
}

// A number typed with spaces arrives as several arguments.
const [verb, ...typed] = process.argv.slice(2);
const phone = normalisePhone(typed.join(' '));
if (!phone) {
  console.error(USAGE);
  process.exit(1);
}

try {
  await run(phone, verb === 'grant');
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Nothing was changed. ${message || code}`);
  process.exit(1);
}
