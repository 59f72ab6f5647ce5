import * as Sentry from '@sentry/react-native';

import { startCrashReports } from './crash-reports';

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  setUser: jest.fn(),
  captureException: jest.fn(),
}));

const DSN = 'https://key@sentry.example.com/1';

function send(event) {
  startCrashReports(DSN);
  return jest.mocked(Sentry.init).mock.lastCall[0].beforeSend(event);
}

beforeEach(() => jest.resetAllMocks());

it('never starts Sentry without a DSN', () => {
  startCrashReports(undefined).capture(new Error('Broken'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('reports a caught error', () => {
  const error = new Error('Broken');

  startCrashReports(DSN).capture(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('records no trail of what the user did', () => {
  startCrashReports(DSN);

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ maxBreadcrumbs: 0, sendDefaultPii: false }),
  );
});

it.each([
  ['user-1', { id: 'user-1' }],
  [null, null],
])('sets the user %s as %j', (id, user) => {
  startCrashReports(DSN).setUserId(id);

  expect(Sentry.setUser).toHaveBeenCalledWith(user);
});

it('sends the user id and nothing else about them', () => {
  const sent = send({
    user: { id: 'user-1', ip_address: '203.0.113.9' },
    request: { url: 'https://api.example.com/places?q=home' },
    extra: { phone: '+919123456789' },
  });

  expect(sent).toEqual({ user: { id: 'user-1' } });
});

it.each([
  ["Could not open 'upi://pay?pa=asha@okbank&pn=Asha'", "Could not open '[link]'"],
  ['Could not open sms:+919123456789?body=Help%20me', 'Could not open [link]'],
  ['No account for +91 91234-56789', 'No account for [number]'],
  ['Unknown payee asha.rao@okbank', 'Unknown payee [address]'],
  ['No road near 12.9352, 77.6245', 'No road near [number], [number]'],
  ["TypeError: Cannot read property 'id' of null", "TypeError: Cannot read property 'id' of null"],
])('sends "%s" as "%s"', (text, scrubbed) => {
  const sent = send({ message: text, exception: { values: [{ value: text }] } });

  expect(sent).toEqual({ message: scrubbed, exception: { values: [{ value: scrubbed }] } });
});
