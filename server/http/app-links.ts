import { LINKED_PATHS } from '@/contract/app-links';
import type { Context } from '../context';
import type { Api } from './api';

/** The files by which iOS and Android let the installed app open this server's shared links. */
export function appLinkRoutes(api: Api, { config }: Context): void {
  const { APP_ID: appId, APPLE_TEAM_ID: team, ANDROID_CERT_SHA256: prints } = config.settings;
  const hidden = { schema: { hide: true } };
  if (appId && team) {
    const components = LINKED_PATHS.map((path) => ({ '/': `${path}*` }));
    api.get('/.well-known/apple-app-site-association', hidden, () => ({
      applinks: { details: [{ appIDs: [`${team}.${appId}`], components }] },
    }));
  }
  if (appId && prints.length > 0) {
    api.get('/.well-known/assetlinks.json', hidden, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: { namespace: 'android_app', package_name: appId, sha256_cert_fingerprints: prints },
      },
    ]);
  }
}
