import axe from 'axe-core';
import type { Page } from 'playwright-core';

/** The serious and critical violations that axe-core finds. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !('axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } =
    await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'], rules: {
    // A counter is spoken as a sentence, and a row's description as a hint, not as drawn.
    'label-content-name-mismatch': { enabled: false },
    // A phone's scroll views need no keyboard focus.
    'scrollable-region-focusable': { enabled: false },
  } })`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 140)}`,
      ),
    );
}

/** Controls without a role, without a label, or smaller than 44 points. */
export function findControlFaults(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll('[tabindex="0"], button, input, textarea')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      // react-native-web's focus trap has empty elements at both ends of a modal.
      .filter(
        (element) =>
          element.clientWidth * element.clientHeight > 0 && !element.matches('[role=dialog]'),
      )
      .flatMap((element) => {
        const label = element.getAttribute('aria-label');
        const { width, height } = element.getBoundingClientRect();
        const name = label ?? element.textContent;
        if (!element.matches('[role], button, input, textarea')) return [`no role: ${name}`];
        if (!label) return [`no label: ${name}`];
        return Math.round(Math.min(width, height)) < 44 ? [`${width} × ${height}: ${name}`] : [];
      }),
  );
}

/** Text that runs past the screen's side, or past a view that hides its overflow. */
export function findClippedText(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE = 2;
    function isClipped(element: Element): boolean {
      const box = element.getBoundingClientRect();
      let scrollsVertically = false;
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const bounds = parent.getBoundingClientRect();
        if (overflowX === 'auto') return false;
        scrollsVertically ||= overflowY === 'auto';
        if (overflowX !== 'hidden') continue;
        if (box.left < bounds.left - TOLERANCE || box.right > bounds.right + TOLERANCE) return true;
        if (
          !scrollsVertically &&
          (box.top < bounds.top - TOLERANCE || box.bottom > bounds.bottom + TOLERANCE)
        )
          return true;
      }
      return false;
    }
    return (
      [...document.querySelectorAll('div[dir=auto], h1[dir=auto]')]
        // The share sheet lays out a second card out of sight, only to capture it.
        .filter((element) => !element.closest('[data-testid=captured-card]'))
        .filter((element) => element.checkVisibility() && element.textContent && isClipped(element))
        .map((element) => `clipped: ${element.textContent}`)
    );
  });
}
