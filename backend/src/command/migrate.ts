import { migrate } from '../dao/migrate';
import { runCommand, withDatabase } from './run-command';

await runCommand('Nothing was migrated.', async () => {
  const applied = await withDatabase(migrate);
  console.log(
    applied.length > 0 ? `Applied ${applied.join(', ')}.` : 'The database is up to date.',
  );
});
