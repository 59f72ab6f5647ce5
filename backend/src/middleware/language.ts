import { LANGUAGES, toLanguage, type Language } from '@humraah/contract';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return toLanguage(request.acceptsLanguages(...LANGUAGES));
}
