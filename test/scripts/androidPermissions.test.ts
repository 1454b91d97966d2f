import { findUnexpectedPermissions, mergePermissions } from '../../scripts/androidPermissions';

const CAMERA = 'android.permission.CAMERA';
const RECORD_AUDIO = 'android.permission.RECORD_AUDIO';

function buildManifest(elements = '') {
  return `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">${elements}</manifest>`;
}

const cameraManifest = buildManifest(`<uses-permission android:name="${CAMERA}" />`);
const audioManifest = buildManifest(`<uses-permission android:name="${RECORD_AUDIO}" />`);

test('merges app and library permissions without duplicates', () => {
  expect(mergePermissions(cameraManifest, [audioManifest, cameraManifest])).toEqual([CAMERA, RECORD_AUDIO]);
});

test('omits a library permission that the app blocks', () => {
  const appManifest = buildManifest(`<uses-permission android:name="${RECORD_AUDIO}" tools:node="remove" />`);

  expect(mergePermissions(appManifest, [audioManifest, cameraManifest])).toEqual([CAMERA]);
});

test('includes uses-permission-sdk-23 elements', () => {
  const libraryManifest = buildManifest(`<uses-permission-sdk-23 android:name="${RECORD_AUDIO}" />`);

  expect(mergePermissions(buildManifest(), [libraryManifest])).toEqual([RECORD_AUDIO]);
});

test('ignores a permission inside an XML comment', () => {
  const libraryManifest = buildManifest(`<!-- <uses-permission android:name="${RECORD_AUDIO}" /> -->`);

  expect(mergePermissions(buildManifest(), [libraryManifest])).toEqual([]);
});

test.each([RECORD_AUDIO, 'android.permission.ACCESS_BACKGROUND_LOCATION'])(
  'reports %s as unexpected',
  (permission) => {
    expect(findUnexpectedPermissions([CAMERA, permission])).toEqual([permission]);
  },
);
