const { spawn } = require('node:child_process');
const { dirname } = require('node:path');

const EXPO_ENVIRONMENT = {
  // These three keep the CLI off the network.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs `expo <command> <preview directory> <commandArguments>` and returns the child process. */
function spawnExpo(command, commandArguments, { stdio, env = {} }) {
  const previewDirectory = dirname(require.resolve('../package.json'));
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), command, previewDirectory, ...commandArguments],
    {
      stdio,
      env: { ...process.env, ...EXPO_ENVIRONMENT, ...env },
    },
  );
}

module.exports = { spawnExpo };
