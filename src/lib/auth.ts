import { jwtDecode } from 'jwt-decode';
import * as v from 'valibot';

import type { Session, SignInCodeRequest, SignInVerification } from './api.gen';
import { apiClient } from './client';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;

// RFC 5322 allows a domain without a dot, which from a rider is a typing error.
const emailSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export function isEmailAddress(text: string): boolean {
  return v.is(emailSchema, text);
}

/** Keeps the code of typed or pasted `text`, which may be a whole sentence of the email. */
export function extractSignInCode(text: string): string {
  return /\d{6}/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

export async function requestSignInCode(request: SignInCodeRequest): Promise<void> {
  await apiClient.post('/auth/code', request);
}

export async function verifySignInCode(verification: SignInVerification): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/verify', verification);
  return data;
}

export async function refreshSession(): Promise<Session> {
  const { data } = await apiClient.post<Session>('/auth/refresh');
  return data;
}

/** A token is renewed once half of its lifetime has passed. */
export function isRenewalDue(token: string, nowMs: number): boolean {
  const { iat: issuedAtS = 0, exp: expiresAtS = 0 } = jwtDecode(token);
  return nowMs / 1000 >= (issuedAtS + expiresAtS) / 2;
}
