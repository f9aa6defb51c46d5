import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';
import { getDevDatabaseUrl } from '../backend/databases.js';
import { prepareDevDatabase } from '../backend/prepareDevDatabase.js';
import { DEMO_ACCOUNTS } from '../seed/demoAccounts.js';
import { EXPO_ENVIRONMENT, PREVIEW_DIRECTORY, REPOSITORY_DIRECTORY } from './expoEnvironment.js';
import { generateMapData } from './generateMapData.js';

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

function startProcesses() {
  const lanAddress = getLanAddress();
  const apiUrl = `http://${lanAddress}:4000`;
  console.log(`
  Preview   http://localhost:8082
  Phone     Metro on http://${lanAddress}:8081, for a development build
  Backend   ${apiUrl}

  Sign in as ${DEMO_ACCOUNTS[0].email} or with any new address. The code is printed here and beside the preview.
`);

  const commands = [
    { name: 'backend', command: 'node dev/server.js', env: { PORT: '4000', HOST: '0.0.0.0', PUBLIC_URL: apiUrl } },
    { name: 'phone', command: 'expo start --port 8081', env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl } },
    { name: 'preview', command: 'expo start --port 8082', env: EXPO_ENVIRONMENT, cwd: PREVIEW_DIRECTORY },
  ];
  return concurrently(commands, { cwd: REPOSITORY_DIRECTORY, killOthersOn: ['failure', 'success'] }).result;
}

try {
  await prepareDevDatabase(getDevDatabaseUrl());
  await generateMapData();
  await startProcesses();
} catch (error) {
  // concurrently rejects with an array of exit events, whose causes the processes have printed.
  console.error(error.message ?? 'A development process stopped.');
  process.exitCode = 1;
}
