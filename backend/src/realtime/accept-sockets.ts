import type { Server } from 'socket.io';
import type { Context } from '../context';
import { identifyCaller, type Caller } from '../service/user/sessions';
import { answerEvent, isClientEvent, toRefusalReply } from './answer-event';
import { createSocketLimit } from './limit-sockets';

export function acceptSockets(ctx: Context, io: Server): void {
  const countSocket = createSocketLimit(ctx.config.rateLimits.socketsAtOnce);

  io.use(async (socket, next) => {
    try {
      socket.data = await identifyCaller(ctx, socket.handshake.auth.token);
      countSocket(socket, socket.data.userId);
      next();
    } catch (error) {
      // The refusal's code lets the phone tell an ended session from a temporary fault.
      const data = toRefusalReply(ctx, socket, error);
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    const { userId, sessionId }: Caller = socket.data;
    void socket.join([userId, sessionId]);
    ctx.metrics.openSockets.inc();
    socket.on('disconnect', () => ctx.metrics.openSockets.dec());
    socket.onAny((name: string, ...sent: unknown[]) => {
      if (isClientEvent(name)) void answerEvent(ctx, socket, name, sent);
    });
    socket.emit('clock', { now: ctx.clock.now().toISOString() });
  });
}
