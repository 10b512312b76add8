import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

/**
 * Expo applies some installed libraries' plugins by itself, and a free Apple account cannot sign
 * the entitlements that they add.
 */
export function withoutEntitlement(config: ExpoConfig, name: string): ExpoConfig {
  return withEntitlementsPlist(config, (project) => {
    delete project.modResults[name];
    return project;
  });
}
