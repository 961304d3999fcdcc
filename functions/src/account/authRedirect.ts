import type { Request, Response } from 'firebase-functions/https';

import { AUTH_RETURN_URL } from '../../../src/domain/account';

const FORWARDED_FIELDS = ['state', 'id_token', 'code', 'error'];
const ANDROID_PACKAGE = 'com.yonday.app';

function buildReturnUrl(query: URLSearchParams, userAgent: string): string {
  if (!userAgent.includes('Android')) return `${AUTH_RETURN_URL}?${query}`;
  // Any Android app can register a scheme. An intent URL delivers the token to one package only.
  const [scheme, host] = AUTH_RETURN_URL.split('://');
  return `intent://${host}?${query}#Intent;scheme=${scheme};package=${ANDROID_PACKAGE};end`;
}

/** Apple and Google post a sign-in's result only to an https URL. This forwards it to the app. */
export function redirectToApp(request: Request, response: Response): void {
  if (request.method !== 'POST') {
    response.set('Allow', 'POST').sendStatus(405);
    return;
  }
  const query = new URLSearchParams();
  for (const name of FORWARDED_FIELDS) {
    const value = request.body?.[name];
    if (typeof value === 'string') query.set(name, value);
  }
  response.set('Cache-Control', 'no-store');
  response.redirect(303, buildReturnUrl(query, request.get('user-agent') ?? ''));
}
