import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { MapError } from './map-error';
import { OPEN_ROAD_SPEEDS } from './open-road-speeds';
import { routeProbe, saveProbe } from './probe';
import settings from './valhalla.json';

export type OnProgress = (message: string) => void;

// The package's own command exits 0 after a crash, so its binary is run directly.
const BUILDER = path.join(
  path.dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
  'valhalla_build_tiles',
);

/**
 * These settings are built into the tiles, so changing one needs a new import. `use_admin_db` is on
 * although there is no such database, because that is what makes Valhalla drive on the left.
 */
export const TILE_SETTINGS = { mjolnir: settings.mjolnir, speeds: OPEN_ROAD_SPEEDS };

const NO_ROADS = 'The file holds no roads that a car can use.';

/**
 * Pairs the line that the builder logs at the start of each stage with the progress message that
 * the operator sees.
 */
const STAGES: [logged: string, told: string][] = [
  ['Parsing ways', 'Reading roads'],
  ['Parsing nodes', 'Reading the shapes of roads'],
  ['Creating graph edges', 'Joining roads at junctions'],
  ['Enhancing local graph', 'Setting speeds and turns'],
  ['HierarchyBuilder', 'Indexing highways'],
];

/**
 * Builds Valhalla's routing tiles from OpenStreetMap data, and checks that a route can be found on
 * them.
 */
export async function buildTiles(
  osmFile: string,
  tileDir: string,
  onProgress?: OnProgress,
): Promise<void> {
  const speedsFile = path.join(tileDir, 'speeds.json');
  await writeFile(speedsFile, JSON.stringify(TILE_SETTINGS.speeds));

  const mjolnir = {
    ...TILE_SETTINGS.mjolnir,
    tile_dir: tileDir,
    default_speeds_config: speedsFile,
  };
  const config = { ...settings, mjolnir, logging: { type: 'std_out', color: false } };
  const builder = spawn(BUILDER, ['--inline-config', JSON.stringify(config), osmFile]);
  createInterface(builder.stdout).on('line', (line) => {
    const stage = STAGES.find(([logged]) => line.includes(`] ${logged}`));
    if (stage) onProgress?.(stage[1]);
  });
  const [complaint, [exitCode, signal]] = await Promise.all([
    text(builder.stderr),
    once(builder, 'close'),
  ]);

  if (exitCode !== 0) throw explainFailure(complaint, signal);
  if (!(await saveProbe(tileDir))) throw new MapError(NO_ROADS);
  await routeProbe(tileDir);
}

function explainFailure(complaint: string, signal: string | null): MapError {
  if (signal === 'SIGKILL') {
    return new MapError(
      'The road builder was killed, most likely for lack of memory. Clip the extract.',
    );
  }
  // With no roads the builder never writes this file, and then fails to open it.
  if (complaint.includes('edge_shapes.bin: No such file')) return new MapError(NO_ROADS);

  const cause = complaint.trim().split('\n').at(-1)?.replace('what():', '').trim() || signal;
  if (/osmium|protozero|PBF error/.test(complaint)) {
    return new MapError(`The file is cut short, damaged or not an .osm.pbf extract (${cause}).`);
  }
  return new MapError(`The roads could not be built (${cause}).`);
}
