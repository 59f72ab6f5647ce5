import path from 'node:path';
import { mapSettings } from '../config/config';
import { readSettings } from '../config/read-settings';
import { migrate } from '../dao/migrate';
import { importMap } from '../map/import-map';
import { openRoadMap } from '../map/road-map';
import { upgradeRides } from '../service/carpool/upgrade-rides';
import { runCommand, withDatabase } from './run-command';

const USAGE = `Usage: npm run map:import -- FILE.osm.pbf   an OpenStreetMap extract
       npm run map:import -- --starter      the bundled, approximate starter map`;

function report(message: string): void {
  console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`);
}

const [source, ...extra] = process.argv.slice(2);
const isStarter = source === '--starter';
if (!source || extra.length > 0 || (source.startsWith('-') && !isStarter)) {
  console.error(USAGE);
  process.exit(1);
}

await runCommand('The map was not replaced.', async () => {
  const { MAP_DIR } = readSettings(mapSettings, process.env);
  // npm runs scripts in the project's root, and keeps the folder they were typed in as INIT_CWD.
  const file = isStarter ? undefined : path.resolve(process.env.INIT_CWD ?? '', source);
  await withDatabase(async (db) => {
    await migrate(db);
    await importMap({ file, mapDir: MAP_DIR, db, onProgress: report });
  });
  report(`The new map is in service, from ${path.resolve(MAP_DIR)}`);
});

await runCommand('Older rides were not checked against the new map.', async () => {
  const roads = await openRoadMap(readSettings(mapSettings, process.env).MAP_DIR);
  await withDatabase((db) => upgradeRides({ db, roads }));
});
