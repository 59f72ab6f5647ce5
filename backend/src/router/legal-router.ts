import { isLanguage, LEGAL_PAGES } from '@humraah/contract';
import type { Router } from 'express';

import type { Context } from '../context';
import { LEGAL_CONTENT_POLICY, renderLegalPage } from '../legal-pages/render-legal-page';
import { languageOf } from '../middleware/language';

/** The pages are rendered at start, so that a missing template stops the server and not a reader. */
export function serveLegalPages(ctx: Context, router: Router): void {
  for (const page of LEGAL_PAGES) {
    const htmlByLanguage = renderLegalPage(ctx.config, page);
    router.get(`/${page}`, (request, response) => {
      // The pages' links and calls are relative, so a trailing slash would break them.
      if (request.path.endsWith('/')) return response.redirect(`../${page}`);
      const { lang } = request.query;
      response
        .set('Content-Security-Policy', LEGAL_CONTENT_POLICY)
        .vary('Accept-Language')
        .send(htmlByLanguage.get(isLanguage(lang) ? lang : languageOf(request)));
    });
  }
}
