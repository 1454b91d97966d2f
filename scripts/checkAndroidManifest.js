// Fails when the Android app would request a permission outside the allowlist in androidPermissions.js.
// Manifests of Maven dependencies are not covered, because only Gradle downloads them.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { findUnexpectedPermissions, mergePermissions } = require('./androidPermissions');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'src/assets'];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

function runNodeScript(modulePath, scriptArguments, workingDirectory) {
  return execFileSync(process.execPath, [require.resolve(modulePath), ...scriptArguments], {
    cwd: workingDirectory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Runs prebuild in a temporary copy, because it rewrites package.json and creates android/. */
function generateAppManifest() {
  const copyDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lithopin-prebuild-'));
  try {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      fs.cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(copyDirectory, inputPath), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(PROJECT_DIRECTORY, 'node_modules'),
      path.join(copyDirectory, 'node_modules'),
      'junction',
    );
    runNodeScript('expo/bin/cli', ['prebuild', '--platform', 'android', '--no-install'], copyDirectory);
    return fs.readFileSync(path.join(copyDirectory, 'android/app', MANIFEST_PATH), 'utf8');
  } finally {
    fs.rmSync(copyDirectory, { recursive: true });
  }
}

function runAutolinking(command) {
  const scriptArguments = [command, '--platform', 'android', '--json'];
  return JSON.parse(runNodeScript('expo/bin/autolinking', scriptArguments, PROJECT_DIRECTORY));
}

function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const { dependencies, reactNativePath } = runAutolinking('react-native-config');
  const sourceDirectories = new Set([
    path.join(reactNativePath, 'ReactAndroid'),
    ...expoProjects.map(({ sourceDir }) => sourceDir),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ]);
  return [...sourceDirectories]
    .map((sourceDirectory) => path.join(sourceDirectory, MANIFEST_PATH))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

const libraryManifests = readLibraryManifests();
const permissions = mergePermissions(generateAppManifest(), libraryManifests);
const unexpectedPermissions = findUnexpectedPermissions(permissions);
if (unexpectedPermissions.length > 0) {
  throw new Error(
    `Permissions outside ALLOWED_PERMISSIONS: ${unexpectedPermissions.join(', ')}. ` +
      'Add each to android.blockedPermissions in app.json, or to scripts/androidPermissions.js with its reason.',
  );
}
console.log(`The app and ${libraryManifests.length} library manifests request:\n${permissions.join('\n')}`);
