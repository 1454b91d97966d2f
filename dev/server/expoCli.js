const { spawn } = require('node:child_process');
const { dirname } = require('node:path');

const { copyMapWorker } = require('./mapWorker');

const EXPO_ENVIRONMENT = {
  // These three keep the CLI off the network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs the Expo CLI on the preview project and returns the child process. */
function spawnExpo(cliArguments, { stdio, env }) {
  copyMapWorker();
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: dirname(require.resolve('../package.json')),
    stdio,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
  });
}

module.exports = { spawnExpo };
