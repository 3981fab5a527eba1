import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { MIN_TOUCH_TARGET } from '../../theme/dimensions';
import { scaleFonts } from './fontScale';

// The theme changes around each variant with a font scale, which re-renders all text.
const VARIANTS = [
  { theme: 'dark', language: 'hi', width: 390, height: 844 },
  { theme: 'light', language: 'en', width: 390, height: 844, fontScale: 2 },
  { theme: 'dark', language: 'en', width: 320, height: 640 },
  { theme: 'light', language: 'hi', width: 320, height: 640 },
  { theme: 'dark', language: 'hi', width: 320, height: 640, fontScale: 2 },
  // Last, because the test continues in it.
  { theme: 'light', language: 'en', width: 390, height: 844 },
];

const EMPTY_SCRIPT = ';';
const TRANSITION_MS = 400;
const CONTROL_ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];
const CONTROL_SELECTOR = ['input', 'textarea', 'select', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

async function captureScreen(page: Page, fileName: string) {
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png`, style: '#test-login { display: none }' });
}

/** Writes a screenshot of the current screen in each theme, language, width and text size. */
async function captureVariants(page: Page, name: string) {
  for (const { theme, language, width, height, fontScale = 1 } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.evaluate(`setPreviewFontScale(${fontScale})`);
    await page.evaluate(`setPreviewPreferences(${JSON.stringify({ language, theme })})`);
    if (fontScale === 1) {
      await captureScreen(page, `${name}.${theme}-${language}-${width}`);
    } else {
      const restoreFonts = await scaleFonts(page, fontScale);
      await captureScreen(page, `${name}.${theme}-${language}-${width}-text-${fontScale * 100}`);
      await restoreFonts();
    }
  }
}

async function findAxeViolations(page: Page) {
  // AxeBuilder evaluates `axeSource` twice in each analysis, and the default is all 1.3 MB of axe.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? EMPTY_SCRIPT : undefined })
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    // `findSmallControls` is stricter, and this rule fails at random while a toast covers a header button.
    .disableRules('target-size')
    .exclude('#test-login')
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

function findSmallControls(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], #test-login'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.innerText}`),
    MIN_TOUCH_TARGET,
  );
}

/** Checks the current screen with axe, and the size of its controls. The `screenshots` project also captures it. */
export async function inspectScreen(page: Page, name: string) {
  if (test.info().project.name === 'screenshots') await captureVariants(page, name);
  // A sheet that is still fading in has too little contrast.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((animation) => animation.playState !== 'running' || animation.effect?.getTiming().iterations === Infinity),
  );
  expect.soft(await findAxeViolations(page), `axe findings on ${name}`).toEqual([]);
  expect.soft(await findSmallControls(page), `controls under ${MIN_TOUCH_TARGET} dp on ${name}`).toEqual([]);
}
