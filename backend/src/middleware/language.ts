import type { Language } from '@humraah/contract';
import type { Request } from 'express';

export function languageOf(request: Request): Language {
  return request.acceptsLanguages('en', 'hi') === 'hi' ? 'hi' : 'en';
}
