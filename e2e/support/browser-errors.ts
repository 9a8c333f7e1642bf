import type { BrowserContext } from '@playwright/test';

/** Chromium logs every refused request as an error, but a refusal is the API doing its job. */
const API_REFUSAL = /^Failed to load resource: .* status of 4\d\d .*\/api\//;

/** Collects console errors and uncaught exceptions from every page of a test. */
export class BrowserErrors {
  private readonly seen: string[] = [];
  private readonly allowed = [API_REFUSAL];

  watch(context: BrowserContext): void {
    context.on('weberror', (event) => this.seen.push(event.error().stack ?? event.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error') this.seen.push(`${message.text()} ${message.location().url}`);
    });
  }

  /** For a test that causes an error on purpose, such as going offline. */
  allow(pattern: RegExp): void {
    this.allowed.push(pattern);
  }

  unexpected(): string[] {
    return this.seen.filter((error) => !this.allowed.some((pattern) => pattern.test(error)));
  }
}
