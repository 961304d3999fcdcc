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

function setFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(async (scale) => {
    globalThis.yonday?.setFontScale(scale);
    await new Promise((resolve) => setTimeout(resolve, 50));
  }, fontScale);
}

/** Uses the setting where there is one, because react-native-web can miss a media change. */
async function setAppearance(page: Page, appearance: 'light' | 'dark'): Promise<void> {
  const isApp = await page.evaluate(() => 'yonday' in globalThis);
  if (isApp)
    await page.evaluate(
      (value) => yonday.stores.settings.setState({ appearance: value }),
      appearance,
    );
  else await page.emulateMedia({ colorScheme: appearance });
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
    await setAppearance(page, variant);
    await task();
    await setAppearance(page, 'light');
  } else if (variant === 'large') {
    await setFontScale(page, 2);
    await page.evaluate(scaleText);
    await task();
    await page.evaluate(() => document.getElementById('large-text')?.remove());
    await setFontScale(page, 1);
  } else {
    await setLanguage(page, variant);
    await task();
    await setLanguage(page, 'system');
  }
}
