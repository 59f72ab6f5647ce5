import type { Language } from '@humraah/contract';
import type { Request } from 'express';
import type { Context } from '../context';
import { identifyCaller, type Caller } from '../service/user/sessions';

export function authenticate(ctx: Context, request: Request, language?: Language): Promise<Caller> {
  const [, token] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  return identifyCaller(ctx, token, language);
}
