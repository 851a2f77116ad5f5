const WORKSPACES = '^(packages|apps|production|dev)/';
const MOBILE = '^apps/mobile/src';

/** Forbids `from` to import any workspace except itself and those matching `allowed`. */
function restrictImports(from, allowed) {
  return {
    name: `imports-of-${from.replace('/', '-')}`,
    severity: 'error',
    from: { path: `^${from}/` },
    to: { path: WORKSPACES, pathNot: [from, ...allowed].map((path) => `^${path}/`) },
  };
}

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

const PHONE_PACKAGES = 'packages/(metaphysics|lore|contract)';

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports('source-imports-no-test-code', {}, { path: `${WORKSPACES}.*/test/` }),
    restrictImports('packages/metaphysics', []),
    restrictImports('packages/vision', []),
    restrictImports('packages/lore', ['packages/metaphysics']),
    restrictImports('packages/contract', ['packages/metaphysics']),
    restrictImports('apps/server', ['packages']),
    restrictImports('apps/mobile', [PHONE_PACKAGES]),
    restrictImports('production/server', ['packages', 'apps/server']),
    restrictImports('production/mobile', [PHONE_PACKAGES, 'apps/mobile']),
    restrictImports('dev/server', ['packages', 'apps/server', 'production/server']),
    restrictImports('dev/mobile', [PHONE_PACKAGES, 'apps/mobile', 'production/mobile']),
    forbidImports(
      'features-are-independent',
      { path: `${MOBILE}/features/([^/]+)/` },
      { path: `${MOBILE}/(app|startup|features)/`, pathNot: `${MOBILE}/features/$1/` },
    ),
    forbidImports(
      'ui-knows-no-data',
      { path: `${MOBILE}/ui/` },
      { path: `${MOBILE}/(app|startup|features|data)/` },
    ),
    forbidImports(
      'data-knows-no-screens',
      { path: `${MOBILE}/data/` },
      { path: `${MOBILE}/(app|startup|features|ui)/` },
    ),
    forbidImports(
      'only-data-speaks-http-and-sql',
      { path: `${MOBILE}/(app|startup|features|ui)/` },
      { path: 'node_modules/(ofetch|expo-sqlite)/' },
    ),
    forbidImports(
      'only-entries-choose-a-device',
      { path: `${MOBILE}/`, pathNot: `${MOBILE}/device/` },
      { path: `${MOBILE}/device/(phone|browser)/` },
    ),
  ].map((rule) => ({
    ...rule,
    from: { ...rule.from, pathNot: [rule.from.pathNot ?? [], '/test/'].flat() },
  })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', `${WORKSPACES}[^/]+/(dist|\\.expo)/`] },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
