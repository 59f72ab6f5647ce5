// npm run screenshots [-- AREA... --look light|dark|large --scene WORDS]
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { isNightInIndia } from '@humraah/contract';
import type { Browser } from 'playwright-core';

import { launchChromium } from '../browser/harness/chromium';
import { launchPhone, type PhoneOptions } from '../browser/harness/phone';
import { SCREENSHOTS_DIR } from '../browser/harness/screenshot';
import { advanceServerClock, readServerTime } from '../browser/harness/server';
import { closeRideCheckAlerts } from './close-alerts';
import { drawContactSheets } from './contact-sheets';
import type { OpenPhone, Phone, Scenes } from './scene';
import { startServers } from './start-servers';

const SCENES_DIR = path.join(import.meta.dirname, 'scenes');
const NIGHT_S = 9 * 3600;

const LOOKS = {
  light: { scheme: 'light', language: 'en', size: { width: 412, height: 915 } },
  dark: { scheme: 'dark', language: 'hi', size: { width: 360, height: 640 } },
  large: { scheme: 'light', language: 'en', size: { width: 360, height: 640 }, textScale: 1.3 },
} as const;

type Look = keyof typeof LOOKS;

function choose<Name extends string>(wanted: string[], known: Name[]) {
  const unknown = wanted.find((name) => !known.some((each) => each === name));
  if (unknown) {
    console.error(`There is no "${unknown}". Choose from: ${known.join(', ')}.`);
    process.exit(1);
  }
  return known.filter((name) => wanted.length === 0 || wanted.includes(name));
}

async function play(scene: Scenes[string], browser: Browser, look: PhoneOptions, title: string) {
  const phones: Phone[] = [];
  const pictures: string[] = [];
  const faults: unknown[] = [];

  const openPhone: OpenPhone = async (options) => {
    const phone = await launchPhone(browser, { ...look, ...options });
    const { shot } = phone;
    phone.shot = async (name) => {
      const file = await shot(name);
      pictures.push(file);
      return file;
    };
    phones.push(phone);
    return phone;
  };

  try {
    // At night, a trip that a scene ends at once would put a ride check over its screen.
    if (isNightInIndia(await readServerTime())) await advanceServerClock(NIGHT_S);
    await closeRideCheckAlerts();
    await scene(openPhone);
  } catch (error) {
    faults.push(error instanceof Error ? error.stack : error);
    await Promise.allSettled(phones.map((phone, idx) => phone.shot(`FAILED ${title} ${idx + 1}`)));
  }
  faults.push(...phones.flatMap((phone) => [...phone.consoleProblems]));
  await Promise.all(browser.contexts().map((context) => context.close()));
  return { pictures, faults };
}

async function photograph(browser: Browser, area: string, look: Look, titlePart: string) {
  const { scenes }: { scenes: Scenes } = await import(path.join(SCENES_DIR, `${area}.ts`));
  const shotsDir = path.join(SCREENSHOTS_DIR, area, look);
  if (!titlePart) await rm(shotsDir, { recursive: true, force: true });

  const taken: string[] = [];
  for (const [title, scene] of Object.entries(scenes)) {
    if (!title.includes(titlePart)) continue;
    const { pictures, faults } = await play(scene, browser, { ...LOOKS[look], shotsDir }, title);
    taken.push(...pictures);
    console.log(`${faults.length > 0 ? 'FAILED' : 'ok'}  ${area}, ${look}: ${title}`);
    for (const fault of faults) {
      console.error(fault);
      process.exitCode = 1;
    }
  }
  return drawContactSheets(taken, LOOKS[look].size, path.join(shotsDir, 'sheet'));
}

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: {
    look: { type: 'string', multiple: true, default: ['light', 'dark'] },
    scene: { type: 'string', default: '' },
  },
});
const sceneFiles = (await readdir(SCENES_DIR)).filter((file) => file.endsWith('.ts'));
const areas = choose(
  positionals,
  sceneFiles.map((file) => path.parse(file).name),
);
const looks = choose<Look>(values.look, ['light', 'dark', 'large']);

const stopServers = await startServers();
const browser = await launchChromium();
try {
  const sheets: string[] = [];
  for (const area of areas) {
    for (const look of looks) sheets.push(...(await photograph(browser, area, look, values.scene)));
  }
  console.log(
    sheets.length > 0 ? `\nContact sheets:\n${sheets.join('\n')}` : 'No scene took a picture.',
  );
} finally {
  await browser.close();
  await stopServers();
}
// The people that scenes make keep their sockets open, which would keep this process alive.
process.exit();
