import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** Names that never reach a build: tool state, output, native projects and tests. */
const IGNORED =
  /^(\.(?!env).*|node_modules|dist|coverage|android|ios|expo-env\.d\.ts)$|\.(test\.tsx?|tsbuildinfo)$/;

/**
 * @param {string} root
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(root, path) {
  const location = join(root, path);
  if (!existsSync(location)) return [];
  if (!statSync(location).isDirectory()) return [path];
  return readdirSync(location)
    .filter((name) => !IGNORED.test(name))
    .sort()
    .flatMap((name) => filesUnder(root, `${path}/${name}`));
}

/**
 * A hash of the names and contents of the files under `paths`, and of `settings`.
 * @param {string} root
 * @param {string[]} paths
 * @param {unknown} [settings]
 * @returns {string}
 */
export function fingerprint(root, paths, settings = null) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of paths.flatMap((path) => filesUnder(root, path))) {
    hash.update(`\0${file}\0`).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
}
