import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Answers every message as Kannel 1.4.5 would, and keeps what it was sent. */
export async function startFakeKannel(status = 202, answer = '0: Accepted for delivery') {
  const messages: Record<string, string>[] = [];
  const server = createServer((request, response) => {
    messages.push(Object.fromEntries(new URL(request.url, 'http://kannel').searchParams));
    response.writeHead(status).end(answer);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');

  const settings = {
    KANNEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    KANNEL_USERNAME: 'humraah',
    KANNEL_PASSWORD: 'p&ss word',
    SMS_SENDER: 'HMRAAH',
    SMS_TEMPLATE: '{code} is your Humraah code.',
    DLT_ENTITY_ID: '1101',
    DLT_TEMPLATE_ID: '1107',
  };
  return { settings, messages };
}
