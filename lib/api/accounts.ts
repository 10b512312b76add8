import type {
  AccountDeletion,
  MemberAlert,
  NicknameVerdict,
  OfferedProvider,
  Profile,
  ProfileChange,
  SignedIn,
  SocialProof,
} from '@/contract/schemas/accounts';
import type { List } from '@/contract/schemas/common';
import { api } from './client';

export async function fetchProviders(): Promise<OfferedProvider[]> {
  return (await api.get<List<OfferedProvider>>('/auth/providers')).items;
}

export async function requestNonce(): Promise<string> {
  return (await api.post<{ nonce: string }>('/auth/nonce')).nonce;
}

export function sendProof(proof: SocialProof): Promise<SignedIn> {
  return api.post('/auth/social', proof);
}

export function sendSignOut(): Promise<void> {
  return api.delete('/auth/session');
}

export function fetchProfile(): Promise<Profile> {
  return api.get('/me');
}

export function sendProfile(change: ProfileChange): Promise<Profile> {
  return api.put('/me', change);
}

export function sendDeletion(): Promise<AccountDeletion> {
  return api.delete('/me');
}

export async function fetchAlerts(): Promise<MemberAlert[]> {
  return (await api.get<List<MemberAlert>>('/me/alerts')).items;
}

export function sendAlertRead(id: string): Promise<void> {
  return api.delete(`/me/alerts/${encodeURIComponent(id)}`);
}

export function checkNickname(q: string, signal: AbortSignal): Promise<NicknameVerdict> {
  return api.get('/nickname/check', { q }, signal);
}
