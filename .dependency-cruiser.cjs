const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'utils', 'constants'];
const TESTS = '\\.test\\.tsx?$|/testing/';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only', 'dynamic-import'] } },
    },
    ...LAYERS.slice(1).map((layer, index) => ({
      name: `${layer}-imports-downwards`,
      severity: 'error',
      from: { path: `^apps/mobile/${layer}/` },
      to: {
        path: `^apps/mobile/(${LAYERS.slice(0, index + 1).join('|')})/`,
        dependencyTypesNot: ['type-only', 'dynamic-import'],
      },
    })),
    {
      name: 'platform-knows-no-feature',
      severity: 'error',
      from: { path: '^apps/server/src/platform/' },
      to: { path: '^apps/server/src/(?!platform/)' },
    },
    {
      name: 'domain-imports-only-zod',
      severity: 'error',
      from: { path: '^packages/domain/' },
      to: { pathNot: '^packages/domain/|node_modules/zod/' },
    },
    {
      name: 'only-schemas-load-zod',
      comment: "The app's first load uses the rest of the domain, and zod would add a third to it.",
      severity: 'error',
      from: { path: '^packages/domain/src/(?!schemas/)' },
      to: { path: 'node_modules/zod/|^packages/domain/src/schemas/', dependencyTypesNot: ['type-only'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: `^(apps|packages)/.*(${TESTS}|/dist/)` },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
