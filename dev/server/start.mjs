import { parseArgs } from 'node:util';

import { spawnExpo } from './expoCli.js';

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;

console.log(`Lithopin preview: http://localhost:${port}`);
console.log(`With demo data:   http://localhost:${port}/?seed=demo\n`);

const expoProcess = spawnExpo(['start', '--web', '--localhost', '--port', port], {
  stdio: 'inherit',
  // Binds "localhost" to 127.0.0.1, which every client tries, rather than to ::1.
  env: { NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --dns-result-order=ipv4first` },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
