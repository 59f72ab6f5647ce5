import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatRupees, LANGUAGES, type Language, type LegalPage } from '@humraah/contract';
import Mustache from 'mustache';

import type { Config } from '../config/config';

const STYLE = readFileSync(path.join(import.meta.dirname, 'legal.css'), 'utf8');
const SCRIPT = readFileSync(path.join(import.meta.dirname, 'delete-account.js'), 'utf8');

export const LEGAL_CONTENT_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  "connect-src 'self'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Fills a page's template in each language with the operator's settings. */
export function renderLegalPage(config: Config, page: LegalPage): Map<Language, string> {
  return new Map(LANGUAGES.map((language) => [language, render(config, page, language)]));
}

function render(config: Config, page: LegalPage, language: Language): string {
  const readTemplate = (name: string): string =>
    readFileSync(path.join(config.legalPagesDir, language, `${name}.html`), 'utf8');
  const values = listValues(config);
  return Mustache.render(readTemplate('layout'), {
    ...values,
    content: Mustache.render(readTemplate(page), values),
    style: `<style>${STYLE}</style>`,
  });
}

/** A template may use any of these, so that its figures follow the rules that are in force. */
function listValues({ rules, ...config }: Config): object {
  return {
    operator: config.operatorName,
    support: config.support,
    grievance: config.grievance,
    locationDays: config.pingRetentionDays,
    debtDays: rules.deletion.keptForDays,
    cancelFee: formatRupees(rules.taxi.cancelFeePaise),
    freeCancelMinutes: rules.taxi.freeCancelS / 60,
    commissionPercent: rules.carpool.commissionPercent,
    walletCap: formatRupees(rules.wallet.capPaise),
    deletionScript: `<script type="module">${SCRIPT}</script>`,
  };
}
