const { existsSync } = require('node:fs');
const path = require('node:path');

const { chromium } = require('playwright-core');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

const UNIX_INSTALL_PATHS = [
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

const WINDOWS_ROOT_VARIABLES = ['LOCALAPPDATA', 'PROGRAMFILES', 'PROGRAMFILES(X86)'];
const WINDOWS_RELATIVE_PATHS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];

function joinPaths(directories, relativePaths) {
  return directories
    .filter(Boolean)
    .flatMap((directory) => relativePaths.map((relativePath) => path.join(directory, relativePath)));
}

/** CHROMIUM_PATH when it is set; otherwise the first executable on PATH or at a default install path. */
function findChromiumPath() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;

  const windowsRoots = WINDOWS_ROOT_VARIABLES.map((name) => process.env[name]);
  const executablePath = [
    ...joinPaths((process.env.PATH ?? '').split(path.delimiter), EXECUTABLE_NAMES),
    ...UNIX_INSTALL_PATHS,
    ...joinPaths(windowsRoots, WINDOWS_RELATIVE_PATHS),
  ].find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH or at a default install path. Set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Starts a headless Chromium. `launchOptions` are Playwright's. */
function launchChromium(launchOptions = {}) {
  return chromium.launch({ executablePath: findChromiumPath(), ...launchOptions });
}

module.exports = { findChromiumPath, launchChromium };
