const { DOMParser } = require('@xmldom/xmldom');

const ALLOWED_PERMISSIONS = [
  // Foreground location, for the position of a sample.
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  // Sample photos. On Android 9 and older, the picker also needs storage to open the camera.
  'android.permission.CAMERA',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Haptic feedback.
  'android.permission.VIBRATE',
  // React Native loads a development build's bundle from Metro. The app makes no request.
  'android.permission.INTERNET',
  // netinfo and MapLibre read the connection state.
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
];

const PERMISSION_TAG_NAMES = ['uses-permission', 'uses-permission-sdk-23'];

function parsePermissionElements(manifestXml) {
  const manifest = new DOMParser().parseFromString(manifestXml, 'text/xml');
  return PERMISSION_TAG_NAMES.flatMap((tagName) => Array.from(manifest.getElementsByTagName(tagName))).map(
    (element) => ({
      name: element.getAttribute('android:name'),
      isRemoved: element.getAttribute('tools:node') === 'remove',
    }),
  );
}

/** The sorted permissions after Gradle's merge. Prebuild writes `blockedPermissions` as tools:node="remove". */
function mergePermissions(appManifestXml, libraryManifestXmls) {
  const appElements = parsePermissionElements(appManifestXml);
  const blockedNames = appElements.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
  const requestedNames = [...appElements, ...libraryManifestXmls.flatMap(parsePermissionElements)]
    .filter(({ name, isRemoved }) => !isRemoved && !blockedNames.includes(name))
    .map(({ name }) => name);
  return [...new Set(requestedNames)].sort();
}

function findUnexpectedPermissions(permissions) {
  return permissions.filter((permission) => !ALLOWED_PERMISSIONS.includes(permission));
}

module.exports = { findUnexpectedPermissions, mergePermissions };
