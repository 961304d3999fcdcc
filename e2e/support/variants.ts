import type { Page } from 'playwright-core';

/** Scales text as a phone does at 200%, which react-native-web cannot. Runs in the page. */
function scaleText(): void {
  interface Fiber {
    return: Fiber | null;
    memoizedProps?: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
  }
  function getScale(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    for (let fiber: Fiber | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier)
        return fiber.memoizedProps.maxFontSizeMultiplier;
    }
    return 2;
  }

  const rules = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span')].map(
    (element, index) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = (value: string) =>
        value === 'normal' ? value : `${parseFloat(value) * getScale(element)}px`;
      element.dataset.text = String(index);
      return `[data-text="${index}"] { font-size: ${scale(fontSize)} !important; line-height: ${scale(lineHeight)} !important }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'large-text',
      textContent: rules.join(''),
    }),
  );
}

function setLanguage(page: Page, language: string): Promise<void> {
  // The share page is not the app, and has a scene of its own in Arabic.
  return page.evaluate(
    (tag) => globalThis.yonday?.stores.settings.setState({ language: tag }),
    language,
  );
}

/** Runs `task` with the page in a variant: light, dark, large (200% text) or a language tag. */
export async function withVariant(
  page: Page,
  variant: string,
  task: () => Promise<void>,
): Promise<void> {
  if (variant === 'light' || variant === 'dark') {
    await page.emulateMedia({ colorScheme: variant });
    await task();
    await page.emulateMedia({ colorScheme: 'light' });
  } else if (variant === 'large') {
    await page.evaluate(scaleText);
    await task();
    await page.evaluate(() => document.getElementById('large-text')?.remove());
  } else {
    await setLanguage(page, variant);
    await task();
    await setLanguage(page, 'system');
  }
}
