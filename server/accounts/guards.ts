import type { IncomingHttpHeaders } from 'node:http';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { type Viewer, viewerForToken } from './sessions';

interface Caller {
  headers: IncomingHttpHeaders;
}

/** A member who may comment, vote, react, report and chat. */
export type ActiveMember = Viewer & { nickname: string };

export function bearerToken({ headers }: Caller): string | null {
  return /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? null;
}

/** Null for a guest. A token that has ended is a 401, so that the app clears it. */
export async function optionalViewer(context: Context, caller: Caller): Promise<Viewer | null> {
  return bearerToken(caller) === null ? null : requireViewer(context, caller);
}

export async function requireViewer(context: Context, caller: Caller): Promise<Viewer> {
  const token = bearerToken(caller);
  const viewer = token === null ? null : await viewerForToken(context, token);
  if (!viewer) throw new Refusal('sign_in_required');
  return viewer;
}

export function asActiveMember(viewer: Viewer | null): ActiveMember {
  if (!viewer) throw new Refusal('sign_in_required');
  if (viewer.suspended) throw new Refusal('suspended');
  if (viewer.nickname === null) throw new Refusal('onboarding_required');
  return { ...viewer, nickname: viewer.nickname };
}

export async function requireActiveMember(context: Context, caller: Caller): Promise<ActiveMember> {
  return asActiveMember(await requireViewer(context, caller));
}
