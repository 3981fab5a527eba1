import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

const VARIANTS = [
  { theme: 'dark', language: 'hi', width: 390, height: 844 },
  { theme: 'dark', language: 'en', width: 320, height: 640 },
  { theme: 'light', language: 'hi', width: 320, height: 640 },
  // Last, because the test continues in it.
  { theme: 'light', language: 'en', width: 390, height: 844 },
] as const;

const TRANSITION_MS = 400;

async function captureVariants(page: Page, name: string) {
  for (const { theme, language, width, height } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(`setPreviewPreferences(${JSON.stringify({ language, theme })})`);
    await page.waitForTimeout(TRANSITION_MS);
    await page.screenshot({
      path: `screenshots/${name}.${theme}-${language}-${width}.png`,
      style: '#test-login { display: none }',
    });
  }
}

/** Checks the current screen with axe. In the `screenshots` project it also captures each variant. */
export async function inspectScreen(page: Page, name: string) {
  if (test.info().project.name === 'screenshots') await captureVariants(page, name);
  // A sheet that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .exclude('#test-login')
    .setLegacyMode()
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
