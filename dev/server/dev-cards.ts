import type { Config } from '@humraah/backend/config/config';
import { readSettings, type Environment } from '@humraah/backend/config/read-settings';
import { createLog } from '@humraah/backend/create-log';
import { openDatabase } from '@humraah/backend/dao/db';
import type { Clock } from '@humraah/backend/gateway/clock';
import { BANK_PATH, createBankPage } from '@humraah/test/fakes/bank-page';
import {
  createFakeCardProcessor,
  type FakeCardProcessor,
} from '@humraah/test/fakes/card-processor';
import type { Router } from 'express';
import { z } from 'zod';

const cardSettings = z.object({ LOST_CARD_ANSWERS: z.coerce.number().min(0).max(1).default(0) });

export interface DevCards extends FakeCardProcessor {
  bankPage: Router;
  close(): Promise<void>;
}

/**
 * Opens the fake card processor. It has its own database connections, so that it is as separate as
 * an outside service.
 */
export async function openDevCards(
  config: Config,
  clock: Clock,
  env: Environment,
): Promise<DevCards> {
  const { LOST_CARD_ANSWERS: lostAnswerShare } = readSettings(cardSettings, env);
  const db = openDatabase(config.databaseUrl, createLog('error'), 4, {
    timeLimits: config.timeLimits,
  });
  const cards = await createFakeCardProcessor({
    db,
    clock,
    lostAnswerShare,
    bankUrlOf: (key) => `${config.publicUrl}${BANK_PATH}/${key}`,
  });
  return { ...cards, bankPage: createBankPage(cards), close: db.close };
}
