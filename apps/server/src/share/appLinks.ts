import type { Feature } from '../platform/context';

/** The files by which iOS and Android learn that share links may open the installed app. */
export const appLinkRoutes: Feature = async (app, { context }) => {
  const { iosAppId, androidPackage, androidCertFingerprints } = context.settings;
  const options = { schema: { hide: true } };

  if (iosAppId) {
    app.get('/.well-known/apple-app-site-association', options, async () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/public/horses/*' }, { '/': '/horse/*' }] }] },
    }));
  }

  if (androidPackage) {
    app.get('/.well-known/assetlinks.json', options, async () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: androidPackage,
          sha256_cert_fingerprints: androidCertFingerprints,
        },
      },
    ]);
  }
};
