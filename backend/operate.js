// Runs one of the operator's commands: from source in a development checkout, and from the build on a server.
const { spawnSync } = require('node:child_process');
const { existsSync } = require('node:fs');

const [command, ...args] = process.argv.slice(2);
const isCheckout = ['dev/default-database.ts', 'node_modules/@swc-node/register'].every(existsSync);
const entry = isCheckout
  ? ['-r', '@swc-node/register', '-r', './dev/default-database.ts', `backend/src/cli/${command}.ts`]
  : ['-C', 'built', `backend/dist/cli/${command}.js`];

process.exitCode = spawnSync(process.execPath, [...entry, ...args], { stdio: 'inherit' }).status ?? 1;
