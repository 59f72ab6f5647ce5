import { LANGUAGES, toLanguage, type Language } from '@humraah/contract';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return toLanguage(request.acceptsLanguages(...LANGUAGES));
}

/** Returns undefined for a client that takes any language, and so says nothing about its user. */
export function statedLanguageOf(request: Request): Language | undefined {
  const takesAny = (request.get('Accept-Language') ?? '*') === '*';
  return takesAny ? undefined : languageOf(request);
}
