import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Emulates a phone's font scale on the text that is rendered now, and returns a function that restores it.
 * react-native-web ignores `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React fiber.
 */
export async function scaleFonts(page: Page, fontScale: number) {
  const animations = await page.evaluateHandle((scale) => {
    const keyframes = [...document.querySelectorAll('[dir], input, textarea, select')].map((element) => {
      let elementScale = scale;
      const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber: Fiber | null = hostFiber; fiber; fiber = fiber.return) {
        const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        elementScale = Math.min(elementScale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontSize: `${parseFloat(fontSize) * elementScale}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * elementScale}px`,
      };
    });
    // An animation overrides the style without changing the attribute that React owns.
    return keyframes.map(({ element, ...keyframe }) => element.animate(keyframe, { fill: 'forwards' }));
  }, fontScale);

  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
