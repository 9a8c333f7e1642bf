/** The server serves the web build, so they share an origin and the session cookie. */
export const serverOrigin = window.location.origin;

export function serverUrl(path: string): string {
  return new URL(path, serverOrigin).href;
}
