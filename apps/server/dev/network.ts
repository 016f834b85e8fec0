import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Returns the port that the environment variable names, after checking that nothing listens on it. */
export async function getFreePort(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const server = createServer();
  try {
    await once(server.listen(port), 'listening');
  } catch {
    throw new Error(`Port ${port} is taken. Stop the program that uses it, or set ${variableName} to another port.`);
  }
  await once(server.close(), 'close');
  return port;
}

export async function waitUntilListening(port: number): Promise<void> {
  try {
    await once(connect(port).end(), 'connect');
  } catch {
    await setTimeout(POLL_INTERVAL_MS);
    await waitUntilListening(port);
  }
}

/** The address at which a phone on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  return process.env.LAN_ADDRESS ?? lanAddress ?? 'localhost';
}
