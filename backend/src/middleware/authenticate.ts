import type { Request } from 'express';
import type { Context } from '../context';
import { identifyCaller, type Caller } from '../service/user/sessions';

export function authenticate(ctx: Context, request: Request): Promise<Caller> {
  const [, token] = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '') ?? [];
  return identifyCaller(ctx, token);
}
