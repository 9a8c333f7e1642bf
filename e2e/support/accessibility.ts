import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** The page as it stands breaks no WCAG A or AA rule, and does not scroll sideways. */
export async function expectAccessible(page: Page): Promise<void> {
  // Retried, since a fade that is under way has too little contrast.
  await expect(async () => {
    const axe = new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
    const { violations } = await axe.analyze();
    expect(
      violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
    ).toEqual([]);
  }).toPass({ timeout: 20_000 });

  const overflow = await page
    .locator('html')
    .evaluate((root) => root.scrollWidth - root.clientWidth);
  expect(overflow, 'sideways overflow').toBe(0);
}
