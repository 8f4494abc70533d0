const testFiles = '\\.test\\.tsx?$|/test/';
const nativeLibraries = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-background-fetch',
  'react-native-biometrics',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-maps',
  'react-native-share',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport(
      'contract-is-independent',
      { path: '^contract/' },
      { path: '^(server|mobile|dev|e2e|bench)/' },
    ),
    forbidImport('server-excludes-mobile', { path: '^server/' }, { path: '^mobile/' }),
    forbidImport('mobile-excludes-server', { path: '^mobile/' }, { path: '^server/' }),
    forbidImport(
      'production-excludes-dev',
      { path: '^(server|mobile)/', pathNot: testFiles },
      { path: `^(dev|e2e|bench)/|^(server|mobile)/.*(${testFiles})|^(server|mobile)/test/` },
    ),
    forbidImport(
      'infrastructure-excludes-modules',
      { path: '^server/src/infrastructure/' },
      { path: '^server/src/modules/' },
    ),
    forbidImport(
      'components-exclude-screens',
      { path: '^mobile/src/components/', pathNot: testFiles },
      { path: '^mobile/src/screens/' },
    ),
    forbidImport(
      'api-excludes-store',
      { path: '^mobile/src/api/', pathNot: testFiles },
      { path: '^mobile/src/store/' },
    ),
    forbidImport(
      'native-adapters-only-from-entry-point',
      { pathNot: `^mobile/index\\.ts$|^mobile/src/native/|${testFiles}` },
      { path: '^mobile/src/native/' },
    ),
    forbidImport(
      'native-libraries-only-from-adapters',
      { pathNot: '^mobile/src/native/' },
      { path: `node_modules/(${nativeLibraries.join('|')})/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server|mobile)/(dist|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'node', 'default'],
      mainFields: ['module', 'main'],
    },
  },
};
