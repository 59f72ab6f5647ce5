import { createKannelGateway } from '@humraah/backend/gateway/kannel';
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
