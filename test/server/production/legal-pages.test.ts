import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { renderLegalPage } from '@humraah/backend/legal-pages/render-legal-page';
import request from 'supertest';
import { expect, it, onTestFinished } from 'vitest';

import { server } from '../harness';

const { config } = server.ctx;

function copyTemplates() {
  const folder = mkdtempSync(path.join(tmpdir(), 'legal-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(config.legalPagesDir, folder, { recursive: true });
  return folder;
}

it.each([
  ['/privacy', 'erased after 90 days'],
  ['/terms', 'free until 3 minutes'],
  ['/terms', 'we keep 10%'],
  ['/delete-account', 'number for 90 days'],
  ['/privacy?lang=hi', '90 दिन बाद'],
  ['/terms?lang=hi', '₹20,000 तक'],
  ['/delete-account?lang=hi', 'Kavita Menon'],
])('tells anyone at %s: "%s"', async (url, words) => {
  const { text } = await request(server.url).get(url);

  expect(text.replace(/\s+/g, ' ')).toContain(words);
});

it('drops a trailing slash, under which the deletion form’s calls would miss', async () => {
  const { headers } = await request(server.url).get('/delete-account/');

  expect(headers.location).toBe('../delete-account');
});

it('follows the browser’s language', async () => {
  const { text } = await request(server.url).get('/terms').set('Accept-Language', 'hi-IN');

  expect(text).toContain('<html lang="hi">');
});

it('keeps the operator’s name as text', () => {
  const pages = renderLegalPage({ ...config, operatorName: 'Rao & <Sons>' }, 'terms');

  expect(pages.get('en')).toContain('Rao &amp; &lt;Sons&gt;');
});

it('uses the operator’s own template', () => {
  const legalPagesDir = copyTemplates();
  writeFileSync(path.join(legalPagesDir, 'en/terms.html'), '<h1>The rules of {{operator}}</h1>');

  const pages = renderLegalPage({ ...config, legalPagesDir }, 'terms');

  expect(pages.get('en')).toContain('The rules of Humraah');
});

it('names a template that the operator’s folder lacks', () => {
  const legalPagesDir = copyTemplates();
  rmSync(path.join(legalPagesDir, 'hi/terms.html'));

  expect(() => renderLegalPage({ ...config, legalPagesDir }, 'terms')).toThrow('hi/terms.html');
});
