/** The empty folder that scripts/ensure.js hands to a target's build script. */
export function outputFolder(): string {
  const folder = process.argv[2];
  if (!folder) throw new Error('Build through `npm run build`, which names the output folder.');
  return folder;
}
