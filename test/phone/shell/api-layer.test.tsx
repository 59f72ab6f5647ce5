// The parts under the screens, against the real server.
import { once } from 'node:events';
import { createServer } from 'node:http';

import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { api } from '../../../frontend/src/api/api';
import { describeFailure } from '../../../frontend/src/api/describe-failure';
import { keepQueriesLive } from '../../../frontend/src/api/live-queries';
import { endSession } from '../../../frontend/src/api/me';
import { persistOptionsFor } from '../../../frontend/src/api/persisted-cache';
import { notPersisted, queryClient } from '../../../frontend/src/api/query-client';
import { emit, isSocketConnected, openSocket } from '../../../frontend/src/api/socket';
import { CrashBoundary } from '../../../frontend/src/app/crash-boundary';
import { startApp } from '../../../frontend/src/app/lifecycle';
import { noteServerTime, serverNow } from '../../../frontend/src/clock/server-clock';
import { installDevice } from '../../../frontend/src/device/current';
import { QueryView } from '../../../frontend/src/features/server-data/query-view';
import { signIn, signOut } from '../../../frontend/src/store/session-store';
import { createFakeDevice } from '../harness/fake-device';
import { eventually, see, tap } from '../harness/gestures';
import { startRelay } from '../harness/network';
import { aUser } from '../harness/people';
import { phone, phoneEvents, resetPhone } from '../harness/phone';
import { clock, resetServer, serverUrl } from '../harness/server';

let asha;
let relay;
let stops = [];

function pointAppAt(apiUrl) {
  installDevice(createFakeDevice({ apiUrl, Map: () => null }));
}

beforeEach(async () => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resetPhone();
  await resetServer();
  relay = await startRelay(serverUrl(), phone.line);
  pointAppAt(relay.url);
  stops.push(startApp().stop);
  asha = await aUser();
  await signIn(asha);
});

afterEach(() => {
  stops.forEach((stop) => stop());
  stops = [];
  phoneEvents.removeAllListeners();
  return relay.stop();
});

function Name() {
  const query = useQuery({ queryKey: ['name'], queryFn: () => api.getMe() });
  return <QueryView query={query}>{(me) => <Text>{me.name}</Text>}</QueryView>;
}

function showName() {
  render(
    <QueryClientProvider client={queryClient}>
      <Name />
    </QueryClientProvider>,
  );
}

describe('a call', () => {
  it('carries the server’s words when it is refused', async () => {
    const failure = await api.updateMe({ upiId: 'nonsense' }).catch((error) => error);

    expect(describeFailure(failure)).toBe('Enter a UPI ID like name@bank.');
  });

  it('does not take a Wi-Fi sign-in page for the server’s reply', async () => {
    const portal = createServer((_request, response) => response.end('<h1>Free Wi-Fi</h1>'));
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    stops.push(() => portal.close());
    pointAppAt(`http://127.0.0.1:${portal.address().port}`);

    await expect(api.getMe()).rejects.toMatchObject({ reason: 'server' });
  });

  it('to sign out ends the session on the server too', async () => {
    await endSession();

    await eventually(() => expect(asha.getMe()).rejects.toMatchObject({ code: 'signed_out' }));
  });
});

describe('the server’s clock', () => {
  const errorMs = () => Math.abs(serverNow().getTime() - clock.now().getTime());

  it('is learnt from any reply', async () => {
    await clock.advance({ minutes: 10 });

    await api.getMe();

    expect(errorMs()).toBeLessThan(5000);
  });

  it('is not set back by a reply that took long to arrive', async () => {
    await api.getMe();

    noteServerTime(clock.now().getTime() - 12_000, Date.now() - 14_000);

    expect(errorMs()).toBeLessThan(5000);
  });
});

describe('the socket', () => {
  async function connect() {
    stops.push(openSocket(asha.token), keepQueriesLive());
    await eventually(() => expect(isSocketConnected()).toBe(true));
  }

  it('throws the server’s refusal of an event', async () => {
    await connect();

    const answer = emit('request:accept', { tripId: 'nonsense' });

    await expect(answer).rejects.toMatchObject({ code: 'invalid_input' });
  });

  it('holds no event back for later while it is disconnected', async () => {
    phone.line.isUp = false;
    stops.push(openSocket(asha.token));

    const answer = emit('driver:online', { online: false });

    await expect(answer).rejects.toMatchObject({ reason: 'offline' });
  });

  it('reconnects by itself and refetches what it may have missed', async () => {
    await connect();
    showName();
    await see('Asha Rao');
    await asha.updateMe({ name: 'Asha Iyer' });

    relay.dropConnections();

    expect(await see('Asha Iyer')).toBeOnTheScreen();
  });
});

describe('a query on screen', () => {
  it('loads on Try again after a failure', async () => {
    phone.failNextCall('GET /me');
    showName();

    await tap('Try again');

    expect(await see('Asha Rao')).toBeOnTheScreen();
  });

  it('loads by itself when the signal returns', async () => {
    await phone.goOffline();
    showName();
    await see('No connection');

    await phone.goOnline();

    expect(await see('Asha Rao')).toBeOnTheScreen();
  });

  it('is refetched when the app returns to the front', async () => {
    showName();
    await see('Asha Rao');
    await phone.sendAppToBackground();
    await asha.updateMe({ name: 'Asha Iyer' });

    await phone.bringAppToFront();

    expect(await see('Asha Iyer')).toBeOnTheScreen();
  });
});

describe('the stored cache', () => {
  const save = () => persistQueryClientSave({ queryClient, ...persistOptionsFor(asha.id) });

  async function readBack(key, userId = asha.id) {
    const restored = new QueryClient();
    await persistQueryClientRestore({ queryClient: restored, ...persistOptionsFor(userId) });
    return restored.getQueryData([key]);
  }

  it('keeps data whose last refetch failed', async () => {
    phone.failNextCall('GET /me');
    await queryClient.prefetchQuery({ queryKey: ['me'], queryFn: () => api.getMe() });

    await save();

    expect(await readBack('me')).toEqual(asha.user);
  });

  it('leaves out searches and quotes', async () => {
    await queryClient.prefetchQuery({ queryKey: ['quote'], queryFn: () => 151, ...notPersisted });

    await save();

    expect(await readBack('quote')).toBeUndefined();
  });

  it('gives another account nothing', async () => {
    await save();

    expect(await readBack('me', 'someone-else')).toBeUndefined();
  });

  it('drops its oldest data when it is full', async () => {
    queryClient.setQueryData(['old'], 'x'.repeat(600_000), { updatedAt: 1 });
    queryClient.setQueryData(['new'], 'x'.repeat(600_000), { updatedAt: 2 });

    await save();

    expect([await readBack('old'), await readBack('new')]).toEqual([undefined, expect.any(String)]);
  });

  it('is not written once the account has signed out', async () => {
    await signOut();
    queryClient.setQueryData(['me'], asha.user);

    await save();

    expect(await readBack('me')).toBeUndefined();
  });
});

describe('a screen that crashes', () => {
  const fault = new Error('A bug');
  const Page = jest.fn();

  beforeEach(() => {
    // React logs each error that a boundary catches.
    const log = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    stops.push(() => log.mockRestore());
    Page.mockImplementation(() => {
      throw fault;
    });
    render(
      <CrashBoundary>
        <Page />
      </CrashBoundary>,
    );
  });

  it('is reported', () => {
    expect(phone.crashes).toEqual([fault]);
  });

  it('offers to start again', async () => {
    Page.mockReturnValue(<Text>Where to?</Text>);

    await tap('Start again');

    expect(await see('Where to?')).toBeOnTheScreen();
  });
});
