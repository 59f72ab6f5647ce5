import { findBrokenInvariants } from '../dao/invariants-dao';
import { systemClock } from '../gateway/clock';
import { reportInvariants } from './report-invariants';
import { runCommand, withDatabase } from './run-command';

await runCommand('Nothing was checked.', async () => {
  reportInvariants(await withDatabase((db) => findBrokenInvariants(db, systemClock.now())));
});
