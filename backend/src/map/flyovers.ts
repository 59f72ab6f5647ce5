// Valhalla knows a flyover only by `bridge=yes`. Many are mapped as `bridge=viaduct`, or only by
// their name, so each map keeps its own list of those.
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { forEachElement, type OsmTags } from './places/osm-file';

const FLYOVERS_FILE = 'flyovers.json';
/** This matches "Hebbal Flyover", but not "Hebbal Flyover Service Road". */
export const FLYOVER_NAME = /\b(fly ?over|underpass|elevated (road|highway|expressway|corridor))$/i;

export async function saveFlyovers(extractFile: string, tileDir: string): Promise<void> {
  const wayIds: number[] = [];
  await forEachElement(extractFile, ({ type, id, tags }) => {
    if (type === 'way' && tags?.highway && isFlyover(tags)) wayIds.push(id);
  });
  await writeFile(path.join(tileDir, FLYOVERS_FILE), JSON.stringify(wayIds));
}

/** The starter map has no list, and nor does a map that the first release imported. */
export async function readFlyovers(tileDir: string): Promise<Set<number>> {
  const file = path.join(tileDir, FLYOVERS_FILE);
  return new Set(existsSync(file) ? JSON.parse(await readFile(file, 'utf8')) : []);
}

/** Ramps and underpasses count too, since a car can no more stop on those. */
function isFlyover({ highway = '', bridge = 'no', tunnel = 'no', name = '' }: OsmTags): boolean {
  return bridge !== 'no' || tunnel !== 'no' || highway.endsWith('_link') || FLYOVER_NAME.test(name);
}
