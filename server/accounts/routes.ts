import type { Context } from '../context';
import type { Api } from '../http/api';
import { profileRoutes } from './profile-routes';
import { readAppleKey } from './providers/apple';
import { createTokenVerifier } from './providers/signed-tokens';
import { signInRoutes } from './sign-in-routes';
import { withdrawalRoutes } from './withdrawal-routes';

export async function accountRoutes(api: Api, context: Context): Promise<void> {
  // A wrong key stops the start, rather than someone's first sign-in.
  await readAppleKey(context.config);
  const verify = createTokenVerifier(context);
  signInRoutes(api, context, verify);
  profileRoutes(api, context);
  await api.register((scope: Api) => withdrawalRoutes(scope, context, verify));
}
