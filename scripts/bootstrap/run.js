import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const repoRoot = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a program to its end. Its output is shown only if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<void>}
 */
export async function run(program, args, options = {}) {
  const child = spawn(program, args, { cwd: repoRoot, stdio: 'pipe', ...options });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (/** @type {string} */ text) => (output += text));
  }
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new Error(`Failed: ${[program, ...args].join(' ')}\n${output}`.trim());
  }
}

/**
 * Reports a step and its time on stderr, which leaves stdout to callers like `npm pack --json`.
 * @param {string} name
 * @param {() => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function step(name, work) {
  const started = performance.now();
  console.error(`${name}…`);
  await work();
  console.error(`${name}: done in ${((performance.now() - started) / 1000).toFixed(1)} s`);
}
