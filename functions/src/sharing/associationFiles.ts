import { APPLICATION_ID } from '../common/applicationId';
import type { ShareConfig } from './shareConfig';

/** Returns the file `name` of /.well-known, or null if it is unknown or not configured. */
export function getAssociationFile(name: string, config: ShareConfig): object | null {
  const { appleTeamId, androidFingerprints } = config;
  if (name === 'apple-app-site-association' && appleTeamId) {
    const components = [{ '/': '/s/*' }];
    return {
      applinks: { details: [{ appIDs: [`${appleTeamId}.${APPLICATION_ID}`], components }] },
    };
  }
  if (name === 'assetlinks.json' && androidFingerprints.length > 0) {
    const target = {
      namespace: 'android_app',
      package_name: APPLICATION_ID,
      sha256_cert_fingerprints: androidFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
  return null;
}
