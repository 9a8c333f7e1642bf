/** The server's address. The default suits `adb reverse` and the iOS simulator. */
export const serverOrigin = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000';

/** Makes a path from the server absolute. */
export function serverUrl(path: string): string {
  return new URL(path, serverOrigin).href;
}
