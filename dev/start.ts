// Usage: tsx dev/start.ts browser|phone [options of `expo start`]
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { API_HOST, API_PORT } from './config';

const [target, ...expoOptions] = process.argv.slice(2);
const isPhone = target === 'phone';

/** The address at which a phone on the same network reaches this computer. */
function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (lanInterface) return lanInterface.address;
  console.error('No network interface has an external IPv4 address. Join a network or set HOST.');
  process.exit(1);
}

const host = isPhone && !process.env.HOST ? findLanAddress() : API_HOST;
const apiUrl = process.env.PUBLIC_URL || `http://${host}:${API_PORT}`;

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx watch --clear-screen=false dev/server.mts',
      env: { HOST: host, PUBLIC_URL: apiUrl },
    },
    {
      name: 'app',
      command: ['expo start', isPhone ? '--go' : 'dev --web', ...expoOptions].join(' '),
      env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_METRO_LAZY: '1' },
      // Expo shows its QR code and reads its shortcut keys only when it has the terminal.
      raw: true,
    },
  ],
  { killOthersOn: ['success', 'failure'], successCondition: 'first', prefix: 'name' },
);
result.catch(() => {
  process.exitCode = 1;
});
