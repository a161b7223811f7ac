import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

export interface DevOptions {
  isLan: boolean;
  shouldReset: boolean;
  apiPort: number;
  apiUrl: string;
  previewPort: number;
  previewUrl: string;
}

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (!address) {
    throw new Error('--lan needs a network interface with an IPv4 address');
  }
  return address;
}

export function parseOptions(): DevOptions {
  const { values } = parseArgs({
    options: {
      lan: { type: 'boolean', default: false },
      reset: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
      'api-port': { type: 'string', default: '3000' },
    },
  });
  const lanAddress = values.lan ? getLanAddress() : undefined;
  return {
    isLan: values.lan,
    shouldReset: values.reset,
    apiPort: Number(values['api-port']),
    apiUrl: `http://${lanAddress ?? '127.0.0.1'}:${values['api-port']}`,
    previewPort: Number(values.port),
    previewUrl: `http://${lanAddress ?? 'localhost'}:${values.port}`,
  };
}
