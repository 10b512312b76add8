import { KeyObject, verify } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { decodeJwt, decodeProtectedHeader } from 'jose';

/*
 * The mock issuer grants whatever it is asked. These add the refusals that Kakao's "Troubleshooting"
 * and Apple's "Sign in with Apple REST API" pages describe.
 */

export const KAKAO = {
  restKey: 'kakao-rest-key',
  secret: 'kakao-secret',
  adminKey: 'kakao-admin-key',
};
export const APPLE = { teamId: 'TEAM123456', keyId: 'KEY1234567' };

const SIX_MONTHS_S = 15_777_000;

type Form = Record<string, string>;

export const formOf = async (request: IncomingMessage): Promise<Form> =>
  Object.fromEntries(new URLSearchParams(await text(request)));

export function answer(response: ServerResponse, status: number, body?: object): void {
  response
    .writeHead(status, { 'content-type': 'application/json' })
    .end(body && JSON.stringify(body));
}

/** A code works once, for the client and the redirect address that it was issued to. */
export function followKakaoRules(service): void {
  const redirects = new Map<string, string>();
  service.on('beforeAuthorizeRedirect', ({ url }, { query }) =>
    redirects.set(url.searchParams.get('code'), query.redirect_uri),
  );
  service.on('beforeResponse', (reply, { body: form }) => {
    const refuse = (statusCode, error, error_code) =>
      Object.assign(reply, {
        statusCode,
        body: { error, error_code, error_description: form.code },
      });
    const issuedTo = redirects.get(form.code);
    redirects.delete(form.code);
    if (form.client_id !== KAKAO.restKey) refuse(401, 'invalid_client', 'KOE101');
    else if (form.client_secret !== KAKAO.secret) refuse(401, 'invalid_client', 'KOE010');
    else if (issuedTo === undefined) refuse(400, 'invalid_grant', 'KOE320');
    else if (issuedTo !== form.redirect_uri) refuse(400, 'invalid_grant', 'KOE303');
  });
}

/** `linked` holds the ids of those who are connected to the app. */
export function answerKakaoUnlink(
  linked: Set<string>,
  { headers }: IncomingMessage,
  form: Form,
): [number, object] {
  if (headers.authorization !== `KakaoAK ${KAKAO.adminKey}`) return [401, { code: -401 }];
  if (form.target_id_type !== 'user_id' || !/^\d+$/.test(form.target_id))
    return [400, { code: -2 }];
  return linked.delete(form.target_id)
    ? [200, { id: Number(form.target_id) }]
    : [400, { code: -101 }];
}

/** The secret is a JWT that the team's key signed for this client, good for six months at most. */
export function isAppleClient({ client_id, client_secret }: Form, publicKey): boolean {
  const [head, claims, signature] = client_secret.split('.');
  const { alg, kid } = decodeProtectedHeader(client_secret);
  const { iss, sub, aud, iat, exp } = decodeJwt(client_secret);
  const key = { key: KeyObject.from(publicKey), dsaEncoding: 'ieee-p1363' } as const;
  return (
    [alg, kid, iss, sub, aud].join() ===
      ['ES256', APPLE.keyId, APPLE.teamId, client_id, 'https://appleid.apple.com'].join() &&
    exp * 1000 > Date.now() &&
    exp - iat <= SIX_MONTHS_S &&
    verify('sha256', Buffer.from(`${head}.${claims}`), key, Buffer.from(signature, 'base64url'))
  );
}

/** A code works once. Each refresh token that it earns goes into `grants`, with its client. */
export function followAppleRules(service, publicKey, grants: Map<string, string>): void {
  const spent = new Set<string>();
  service.on('beforeResponse', (reply, { body: form }) => {
    const refuse = (error) => Object.assign(reply, { statusCode: 400, body: { error } });
    if (!isAppleClient(form, publicKey)) return refuse('invalid_client');
    if (spent.has(form.code)) return refuse('invalid_grant');
    spent.add(form.code);
    grants.set(reply.body.refresh_token, form.client_id);
  });
}
