import { createKannelGateway, kannelSettings } from '@humraah/backend/gateway/kannel';
import { expect, it } from 'vitest';
import { startFakeKannel } from './fake-kannel';

const send = (settings) =>
  createKannelGateway(settings, 300).sendSignInCode('+919123456789', '047593');

it('sends the registered template with its DLT ids', async () => {
  const kannel = await startFakeKannel();

  await send(kannel.settings);

  expect(kannel.messages).toMatchObject([
    {
      password: 'p&ss word',
      from: 'HMRAAH',
      to: '+919123456789',
      text: '047593 is your Humraah code.',
      validity: '5',
      'meta-data': '?smpp?pe_id=1101&template_id=1107',
    },
  ]);
});

it('sends a Hindi template as UCS-2', async () => {
  const kannel = await startFakeKannel();

  await send({ ...kannel.settings, SMS_TEMPLATE: 'आपका कोड {code} है' });

  expect(kannel.messages).toMatchObject([{ coding: '2' }]);
});

it.each([
  [202, '3: Queued for later delivery'],
  [403, 'Authorization failed for sendsms'],
])('fails on %i "%s"', async (status, answer) => {
  const kannel = await startFakeKannel(status, answer);

  await expect(send(kannel.settings)).rejects.toThrow(answer);
});

const gatewayFor = (settings) =>
  createKannelGateway(
    kannelSettings.parse({ ...settings, DLT_TEMPLATE_IDS: '{"ride_check":{"en":"21","hi":"22"}}' }),
    300,
  );
const rideCheck = { kind: 'ride_check', language: 'hi', values: {}, validityS: 600 } as const;

it('sends a text with the template of its kind and language', async () => {
  const kannel = await startFakeKannel();

  await gatewayFor(kannel.settings).send('+919123456789', rideCheck);

  expect(kannel.messages).toMatchObject([
    { coding: '2', validity: '10', 'meta-data': '?smpp?pe_id=1101&template_id=22' },
  ]);
});

it('counts a text that Kannel has queued as sent', async () => {
  const kannel = await startFakeKannel(202, '3: Queued for later delivery');

  await expect(
    gatewayFor(kannel.settings).send('+919123456789', rideCheck),
  ).resolves.toBeUndefined();
});

it('cannot send a kind that has no template id', async () => {
  const kannel = await startFakeKannel();

  expect(gatewayFor(kannel.settings).canSend('sos')).toBe(false);
});
