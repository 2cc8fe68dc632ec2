import { nanoid } from 'nanoid/non-secure';

export const IDEMPOTENCY_HEADER = 'Idempotency-Key';

/** A key is unique within one account and is not a secret. */
export function createIdempotencyKey(): string {
  return nanoid();
}
