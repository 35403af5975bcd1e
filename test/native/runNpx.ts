import { execSync } from 'node:child_process';

/** Runs an installed command in the repository root and returns its standard output. */
export function runNpx(command) {
  // Jest sets NODE_ENV=test, which changes Babel's output.
  const env = { ...process.env, NODE_ENV: 'production' };
  return execSync(`npx --no -- ${command}`, { env, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });
}
