import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/checkPhoneBundles.js');
const APP_SOURCES = ['/index.ts', '/src/app/App.tsx'];

let exportDirectory: string;

function runBundleCheck(sourcesByPlatform: Record<string, string[]>) {
  for (const [platform, sources] of Object.entries(sourcesByPlatform)) {
    const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
    fs.mkdirSync(bundleDirectory, { recursive: true });
    fs.writeFileSync(path.join(bundleDirectory, 'index.hbc.map'), JSON.stringify({ version: 3, sources }));
  }
  return spawnSync(process.execPath, [SCRIPT_PATH, exportDirectory], { encoding: 'utf8' });
}

beforeEach(() => {
  exportDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'lithopin-bundles-'));
});
afterEach(() => fs.rmSync(exportDirectory, { recursive: true }));

test('passes bundles of app and library modules', () => {
  const sources = [...APP_SOURCES, '/node_modules/library/dev/index.js'];

  expect(runBundleCheck({ android: sources, ios: sources }).status).toBe(0);
});

test.each([
  ['android', '/dev/demoData.ts'],
  ['ios', '/test/fakes/fakePlatform.ts'],
])('fails when the %s bundle contains %s', (platform, source) => {
  const result = runBundleCheck({
    android: APP_SOURCES,
    ios: APP_SOURCES,
    [platform]: [...APP_SOURCES, source],
  });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain(`The ${platform} bundle contains development modules: ${source}`);
});

test('fails when the source paths have an unknown format', () => {
  const result = runBundleCheck({ android: ['../index.ts'], ios: APP_SOURCES });

  expect(result.status).toBe(1);
  expect(result.stderr).toContain('No android source map');
});

test('fails when a platform has no bundle', () => {
  expect(runBundleCheck({ android: APP_SOURCES }).status).toBe(1);
});
