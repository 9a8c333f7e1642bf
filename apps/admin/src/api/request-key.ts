/** A version 4 UUID. `crypto.randomUUID` is missing where a local copy is opened over plain HTTP. */
export function newRequestKey(): string {
  const digits = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, at: number) =>
    ((digits[at] ?? 0) % 16).toString(16),
  );
}
