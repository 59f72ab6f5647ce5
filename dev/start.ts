// `npm run dev`: the dev server, the phone's bundler and the browser preview, together.
import { databaseUrl, ensureDatabase } from '@humraah/dev-server/databases';
import { findMapFile } from '@humraah/dev-server/map-file';
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import pWaitFor from 'p-wait-for';
import QRCode from 'qrcode';
import { findExpoAccount } from './expo-account';

interface Ports {
  server: number;
  phone: number;
  preview: number;
}

function runAll(ports: Ports, expoAccount: string | null, mapFile?: string): Promise<unknown> {
  const env = {
    EXPO_OFFLINE: '1',
    // The root's tsconfig.app.json covers every entry.
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_PUBLIC_API_PORT: ports.server,
  };
  // Offline, Expo hides the account, and Expo Go on an iPhone then refuses to open the app.
  const phoneEnv = { ...env, EXPO_OFFLINE: expoAccount ? '0' : '1' };
  const commands = [
    {
      name: 'server',
      command: 'npm run --silent dev:server',
      env: { PORT: ports.server, MAP_FILE: mapFile },
    },
    { name: 'phone', command: `expo start --port ${ports.phone}`, cwd: 'dev/phone', env: phoneEnv },
    { name: 'preview', command: `expo start --port ${ports.preview}`, cwd: 'dev/preview', env },
  ];
  return concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    padPrefix: true,
    prefixColors: ['green', 'yellow', 'blue'],
  }).result;
}

function waitForAnswer(url: string): Promise<void> {
  const isAnswering = async (): Promise<boolean> => {
    const reply = await fetch(url).catch(() => null);
    return reply?.ok ?? false;
  };
  return pWaitFor(isAnswering, { interval: 500 });
}

async function printWelcome(ports: Ports, expoAccount: string | null): Promise<void> {
  const serverUrl = `http://localhost:${ports.server}`;
  const previewUrl = `http://localhost:${ports.preview}`;
  const phoneLinkUrl = `http://localhost:${ports.phone}/_expo/open?platform=android`;
  await Promise.all(
    [`${serverUrl}/health`, `${previewUrl}/status`, phoneLinkUrl].map(waitForAnswer),
  );

  // Expo draws its own QR code only when it has the terminal to itself.
  const { url: phoneUrl } = (await (await fetch(phoneLinkUrl)).json()) as { url: string };
  const onIphone = expoAccount
    ? `Sign in to Expo Go as ${expoAccount} first.`
    : 'Expo Go needs the internet and an Expo account. Run `npx expo login`, then start again.';
  console.log(`
${await QRCode.toString(phoneUrl, { type: 'terminal', small: true })}
  Humraah is running. Ctrl-C stops it.

  On a phone     Scan the code with Expo Go, on the same Wi-Fi (${phoneUrl})
    iPhone       ${onIphone}
    Android      Expo Go needs no account, but its map may be black.
    Both         Expo Go tracks a driver only while it is on screen. See docs/phones.md for a build.
  In a browser   ${previewUrl} (each tab is a separate phone)
  The server     ${serverUrl}

  Sign in with any Indian mobile number: the code shows here and as a banner in the app.
  Or tap the handle on the screen's right edge to be a sample rider, driver, host or verifier.
`);
}

async function start(): Promise<void> {
  const mapFile = findMapFile(process.env);
  const [expoAccount] = await Promise.all([findExpoAccount(), ensureDatabase(databaseUrl())]);
  const ports = {
    server: Number(process.env.PORT) || (await getPort({ port: 4000 })),
    phone: await getPort({ port: 8081 }),
    preview: await getPort({ port: 8082 }),
  };
  // Whichever of the three stopped first has already said why.
  runAll(ports, expoAccount, mapFile).then(
    () => process.exit(0),
    () => process.exit(1),
  );
  await printWelcome(ports, expoAccount);
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
