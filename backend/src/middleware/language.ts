import { LANGUAGES, toLanguage, type Language } from '@humraah/contract';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return toLanguage(request.acceptsLanguages(...LANGUAGES));
}

/** A client that takes any language says nothing about its user's. */
export function statesLanguage(request: Request): boolean {
  return (request.get('Accept-Language') ?? '*') !== '*';
}
