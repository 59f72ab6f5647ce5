import path from 'node:path';
import { expect, it } from 'vitest';
import { findMapFile } from './map-file';

it('takes an empty setting for the starter map', () => {
  expect(findMapFile({ MAP_FILE: '' })).toBeUndefined();
});

it('finds a relative path from the folder that the command was typed in', () => {
  const env = { MAP_FILE: path.basename(import.meta.filename), INIT_CWD: import.meta.dirname };

  expect(findMapFile(env)).toBe(import.meta.filename);
});

it.each([
  ['a missing file', 'nowhere.osm.pbf'],
  ['a folder', import.meta.dirname],
])('says what to do about %s', (_what, MAP_FILE) => {
  expect(() => findMapFile({ MAP_FILE })).toThrow('Set MAP_FILE to an .osm.pbf extract');
});
