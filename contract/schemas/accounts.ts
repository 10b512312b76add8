import { z } from 'zod';
import { POST_KINDS, PROVIDERS } from '../kinds';
import { id, instant, teamId } from './common';

export const provider = z.enum(PROVIDERS);

export const profile = z
  .object({
    userId: id,
    nickname: z.string().nullable().describe('Null until onboarding'),
    teamId: teamId.nullable(),
    createdAt: instant,
    status: z.enum(['active', 'suspended']),
    suspendedUntil: instant.nullable(),
    provider,
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profile>;

export const profileChange = z.object({
  nickname: z.string().optional().describe('Left out, it stays as it is'),
  teamId: teamId.nullish().describe('Left out, it stays as it is'),
});
export type ProfileChange = z.infer<typeof profileChange>;

export const nicknameVerdict = z.object({
  available: z.boolean(),
  code: z
    .enum([
      'nickname_invalid',
      'nickname_taken',
      'nickname_reserved',
      'personal_data',
      'abusive_text',
    ])
    .nullable(),
});
export type NicknameVerdict = z.infer<typeof nicknameVerdict>;

export const offeredProvider = z.object({
  provider,
  onPhones: z.boolean().describe("ID tokens from the provider's phone library are accepted"),
  inBrowsers: z.boolean().describe('GET /auth/{provider}/start works'),
  sample: z.boolean().describe('The token `sample:<any name>` is accepted'),
});
export type OfferedProvider = z.infer<typeof offeredProvider>;

export const socialProof = z.object({
  provider,
  token: z.string().describe("The provider's ID token, or Kakao's code when `redirectUri` is set"),
  redirectUri: z.string().max(2000).optional().describe("Where a browser's sign-in came back to"),
  authorizationCode: z
    .string()
    .max(2000)
    .nullish()
    .describe("Apple's, which lets a deletion revoke the sign-in"),
});
export type SocialProof = z.infer<typeof socialProof>;

export const signedIn = z.object({ token: z.string(), needsOnboarding: z.boolean(), profile });
export type SignedIn = z.infer<typeof signedIn>;

export const accountDeletion = z.object({
  unlinkByHand: z
    .boolean()
    .describe(
      "The server cannot end the link to the provider; the member can, in the provider's settings",
    ),
});
export type AccountDeletion = z.infer<typeof accountDeletion>;

export const memberAlert = z
  .object({
    id,
    cause: z
      .enum(['reported', 'hidden', 'suspended'])
      .describe('`reported` is hidden pending review'),
    post: z.object({ kind: z.enum(POST_KINDS), body: z.string() }).nullable(),
  })
  .meta({ id: 'MemberAlert' });
export type MemberAlert = z.infer<typeof memberAlert>;
