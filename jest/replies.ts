import type { apiStub } from './apiStub';
import { advanceTime } from './render';

type Reply = [status: number, body?: unknown];

export const RATE_LIMIT_REPLY: Reply = [429, { code: 'rate_limited', message: 'Try again later.' }];

/** Leaves the handler's requests pending. Returns the function that answers them. */
export function deferReply(handler: ReturnType<typeof apiStub.onGet>) {
  let resolveReply: (reply: Reply) => void;
  const pendingReply = new Promise<Reply>(resolve => {
    resolveReply = resolve;
  });
  handler.reply(() => pendingReply);

  return async (reply: Reply) => {
    resolveReply(reply);
    await advanceTime();
  };
}
