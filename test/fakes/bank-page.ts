import { formatRupees } from '@humraah/contract';
import { Router } from 'express';
import type { CardMove, FakeCardProcessor } from './card-processor';

export const BANK_PATH = '/dev/bank';

/** Where the payer approves or declines a charge on the card that asks the bank first. */
export function createBankPage(cards: FakeCardProcessor): Router {
  const router = Router();

  router.get(`${BANK_PATH}/:key`, async (request, response, next) => {
    const charge = await cards.findMove(request.params.key);
    if (!charge) return next();
    // The server's own policy would send the form to https, which the dev server lacks.
    response.setHeader('Content-Security-Policy', "default-src 'none'; style-src 'unsafe-inline'");
    response.send(drawPage(charge));
  });

  router.post(`${BANK_PATH}/:key/:answer`, async (request, response) => {
    const { key, answer } = request.params;
    await cards.answerAtBank(key, answer === 'approve');
    response.redirect(303, `${BANK_PATH}/${encodeURIComponent(key)}`);
  });

  return router;
}

function drawPage({ key, amountPaise, status }: CardMove) {
  const bodies = {
    pending: `<form method="post">
      <button formaction="${BANK_PATH}/${key}/approve">Approve</button>
      <button formaction="${BANK_PATH}/${key}/decline">Decline</button>
    </form>`,
    succeeded: '<p>Approved. You can go back to Humraah.</p>',
    failed: '<p>Declined. You can go back to Humraah.</p>',
  };
  return `<!doctype html>
    <html lang="en">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Test bank</title>
    <style>
      body { font: 18px system-ui; max-width: 22em; margin: 3em auto; text-align: center }
      button { font: inherit; padding: 0.7em 1.4em; margin: 0.3em }
    </style>
    <h1>Test bank</h1>
    <p>Pay ${formatRupees(amountPaise)} to Humraah. No real money moves.</p>
    ${bodies[status]}`;
}
