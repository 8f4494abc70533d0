import type { Page } from '@playwright/test';

interface Fiber {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Makes `useWindowDimensions` report `fontScale`. Call before the app loads. */
export async function reportFontScale(page: Page, fontScale: number) {
  await page.addInitScript(
    previewFontScale => Object.assign(window, { previewFontScale }),
    fontScale,
  );
}

/**
 * Enlarges the rendered text as a phone would. react-native-web has no font scaling, so each
 * element's limit is read from the props of its React ancestors.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate(requestedScale => {
    function getScale(element: HTMLElement) {
      const [, elementFiber] =
        Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
      for (let fiber = elementFiber as Fiber | null; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(requestedScale, maxFontSizeMultiplier);
      }
      // Icons and native headers keep their size.
      return 1;
    }

    const elements = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], span, input, textarea'),
    ];
    const scaledSizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      return {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, scaledSizes[index]));
  }, fontScale);
}
