import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox], [role=link]';

export function formatExpectedAmount(amount: string, currency: string, locale = 'en-US'): string {
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(Number(amount));
}

/** Expects exactly these currencies among the `headline-<figureName>-CCC` elements. */
export async function expectHeadlineAmounts(
  page: Page,
  figureName: 'sales' | 'spend' | 'net',
  amounts: Record<string, string>,
) {
  for (const [currency, amount] of Object.entries(amounts)) {
    await expect(page.getByTestId(`headline-${figureName}-${currency}`)).toHaveText(
      formatExpectedAmount(amount, currency),
    );
  }
  await expect(page.getByTestId(new RegExp(`^headline-${figureName}-[A-Z]{3}$`))).toHaveCount(
    Object.keys(amounts).length,
  );
}

export async function expectHeadline(
  page: Page,
  { orders, sales }: { orders: number; sales: Record<string, string> },
) {
  await expect(page.getByTestId('headline-orders')).toHaveText(orders.toLocaleString('en-US'));
  await expectHeadlineAmounts(page, 'sales', sales);
}

/** Expects no axe finding in either theme, and no touch target under 44 points. */
export async function expectAccessible(page: Page) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        (animation) =>
          animation.playState !== 'running' ||
          animation.effect?.getTiming().iterations === Infinity,
      ),
  );
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Legacy mode saves opening a second page for each run, and the app has no frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    expect(
      violations.map(({ id, nodes }) => ({ colorScheme, id, html: nodes.map(({ html }) => html) })),
    ).toEqual([]);
  }
  const smallTargets = await page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(
            (element) =>
              element.checkVisibility({ visibilityProperty: true }) &&
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map((element) => element.outerHTML.slice(0, 200)),
      MIN_TOUCH_SIZE,
    );
  expect(smallTargets).toEqual([]);
}

/** Expects no text to overflow its box or the screen, and no number to wrap onto a second line. */
export async function expectNoClippedText(page: Page) {
  function findClippedTexts() {
    const clippedTexts = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const element = node.parentElement;
      // Chip rows scroll sideways, and names may end in an ellipsis.
      if (
        !element.checkVisibility({ visibilityProperty: true }) ||
        element.closest('[role=radiogroup], svg')
      )
        continue;
      const isFigure = /^\D{0,5}\d[\d.,]*\D{0,4}$/.test(node.textContent);
      if (!isFigure && getComputedStyle(element).textOverflow === 'ellipsis') continue;

      const range = document.createRange();
      range.selectNodeContents(node);
      const overflows =
        element.scrollWidth > element.clientWidth + 1 ||
        element.getBoundingClientRect().right > innerWidth + 1;
      if (overflows || (isFigure && range.getClientRects().length > 1))
        clippedTexts.push(node.textContent);
    }
    return clippedTexts;
  }
  await expect.poll(() => page.evaluate(findClippedTexts)).toEqual([]);
}
