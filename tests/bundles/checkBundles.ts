import { existsSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '@callega/dev/stack/paths';

import { type Bundle, exportBundles, HAS_BYTECODE_COMPILER } from './exportBundles';

const MAX_BYTECODE_MEGABYTES = 8;
const NATIVE_CODE_MARKERS = ['android', 'ios', 'expo-module.config.json'];

/** Add a package only if Expo's documentation marks it as included in Expo Go. */
const EXPO_GO_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-masked-view/masked-view',
  'expo',
  'expo-asset',
  'expo-audio',
  'expo-clipboard',
  'expo-constants',
  'expo-crypto',
  'expo-font',
  'expo-glass-effect',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linear-gradient',
  'expo-linking',
  'expo-modules-core',
  'expo-router',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  'react-native-gesture-handler',
  'react-native-keyboard-controller',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
];

function reportFailure(message: string) {
  console.error(message);
  process.exitCode = 1;
}

/** The other checks would pass unnoticed if the format of the source paths changed. */
function checkEntryPoint({ platform, sourcePaths }: Bundle, entryPath: string) {
  if (!sourcePaths.includes(entryPath)) {
    reportFailure(`The ${platform} source map does not name ${entryPath}`);
  }
}

function listNativePackages({ sourcePaths }: Bundle) {
  const packageDirectories = new Set(
    sourcePaths.flatMap(
      (sourcePath) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(sourcePath) ?? [],
    ),
  );
  return [...packageDirectories]
    .filter((directory) =>
      NATIVE_CODE_MARKERS.some((name) =>
        existsSync(path.join(REPOSITORY_DIRECTORY, directory, name)),
      ),
    )
    .map((directory) => directory.replace(/^.*node_modules\//, ''));
}

function checkProductionBundle(bundle: Bundle) {
  const { platform, byteCount, sourcePaths } = bundle;
  checkEntryPoint(bundle, '/apps/mobile/index.tsx');
  for (const sourcePath of sourcePaths) {
    if (/^\/(dev|tests)\//.test(sourcePath)) {
      reportFailure(`The production ${platform} bundle holds ${sourcePath}`);
    }
  }

  const megabytes = byteCount / 1_000_000;
  const format = HAS_BYTECODE_COMPILER ? 'Hermes bytecode' : 'JavaScript, not checked';
  console.log(`Production ${platform}: ${megabytes.toFixed(2)} MB of ${format}`);
  if (HAS_BYTECODE_COMPILER && megabytes > MAX_BYTECODE_MEGABYTES) {
    reportFailure(`The production ${platform} bundle exceeds ${MAX_BYTECODE_MEGABYTES} MB`);
  }
}

function checkDevBundle(bundle: Bundle) {
  checkEntryPoint(bundle, '/dev/index.tsx');
  const nativePackages = listNativePackages(bundle);
  console.log(`Dev ${bundle.platform}: ${nativePackages.length} native packages`);
  for (const name of nativePackages) {
    if (!EXPO_GO_PACKAGES.includes(name)) {
      reportFailure(
        `The dev bundle holds the native package ${name}, which is not in EXPO_GO_PACKAGES`,
      );
    }
  }
}

exportBundles('apps/mobile', ['ios', 'android']).forEach(checkProductionBundle);
exportBundles('dev', ['ios']).forEach(checkDevBundle);
