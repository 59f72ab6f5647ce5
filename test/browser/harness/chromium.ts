import { chromium } from 'playwright-core';
import which from 'which';

export function findChromium({ CHROMIUM_PATH }: Record<string, string | undefined> = process.env) {
  const programs = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const path = programs.map((program) => which.sync(program, { nothrow: true })).find(Boolean);
  if (!path)
    throw new Error('Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome program.');
  return path;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
