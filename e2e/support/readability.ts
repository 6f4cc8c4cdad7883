import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WIDTHS = [320, 390];
const SCHEMES = ['light', 'dark'] as const;
const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs in the page. Measures what is in front: an open sheet, or else the screen. */
function measureFaults(): string[] {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.getElementById('root')!;
  const faults = new Set<string>();
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) && element.getClientRects().length > 0;
  const inFront = (element: Element) => shown(element) && !element.closest('[aria-hidden="true"]:has([role="main"])');
  const name = (element: Element) =>
    `"${(element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 40)}"`;
  const scrollsSideways = (element: Element | null): boolean =>
    element !== null &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

  const channels = (color: string) => color.match(/[\d.]+/g)!.map(Number);
  const luminance = (color: string) =>
    channels(color)
      .slice(0, 3)
      .map((value) => value / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
      .reduce((sum, value, index) => sum + value * [0.2126, 0.7152, 0.0722][index], 0);
  const contrast = (a: string, b: string) =>
    (Math.max(luminance(a), luminance(b)) + 0.05) / (Math.min(luminance(a), luminance(b)) + 0.05);
  const grounds = (element: Element | null): string[] => {
    if (!element) return ['rgb(255, 255, 255)'];
    const { backgroundColor, backgroundImage } = getComputedStyle(element);
    const stops = backgroundImage.match(/rgba?\([^)]+\)/g);
    return stops ?? ((channels(backgroundColor)[3] ?? 1) === 1 ? [backgroundColor] : grounds(element.parentElement));
  };

  // A word of up to 11 letters has room on a line of its own at every size.
  const splitWords = (element: Element) =>
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .flatMap((node) =>
        [...node.textContent!.matchAll(/(?<![\w@.-])[a-z]{2,11}(?![\w@-]|\.\w)/gi)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          return new Set([...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top)).size > 1;
        }),
      );

  for (const element of [...root.querySelectorAll('*')].filter(inFront)) {
    const style = getComputedStyle(element);
    const box = element.getBoundingClientRect();
    const typed = element.matches('input:not([type="file"]), textarea');
    const words = [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && /[\p{L}\p{N}]/u.test(node.textContent!),
    );
    if (words || typed) {
      const ink = element instanceof SVGElement ? style.fill : style.color;
      const worst = Math.min(...grounds(element).map((ground) => contrast(ink, ground)));
      if (parseFloat(style.fontSize) < 18) faults.add(`${name(element)} is ${style.fontSize}`);
      if (!typed) splitWords(element).forEach(([word]) => faults.add(`the word "${word}" is split over two lines`));
      if (worst < 7) faults.add(`${name(element)} has a contrast of ${worst.toFixed(1)}`);
      const cutOff =
        element.scrollWidth > element.clientWidth + 1 ||
        (style.overflowY !== 'visible' && element.scrollHeight > element.clientHeight + 2);
      if (!typed && style.display !== 'inline' && cutOff) faults.add(`${name(element)} is cut off`);
    }
    const control =
      typed ||
      element.matches(
        'button, a[href], [role="button"], [role="checkbox"], [role="radio"], [role="tab"], [role="switch"], [role="link"]',
      );
    // Six code cells share a 320-wide line, and act as one field.
    const leastWidth = element.matches('[data-testid^="otp_input"]') ? 44 : 48;
    if (control && (box.width < leastWidth - 0.5 || box.height < 47.5))
      faults.add(`${name(element)} is ${Math.round(box.width)}×${Math.round(box.height)}`);
    if ((words || control) && (box.left < -1 || box.right > innerWidth + 1) && !scrollsSideways(element.parentElement))
      faults.add(`${name(element)} runs off the screen`);
  }
  if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
  return [...faults];
}

/**
 * Asserts type size, contrast, target size and clipping of what is on screen, at 320 and 390 wide, light and dark, and
 * that axe finds nothing. With SCREENSHOTS set to a folder, it also saves a picture of each.
 */
export async function expectReadable(page: Page, name: string): Promise<void> {
  const before = page.viewportSize()!;
  for (const width of WIDTHS) {
    for (const scheme of SCHEMES) {
      await page.setViewportSize({ width, height: 844 });
      await page.emulateMedia({ colorScheme: scheme });
      await page.getByTestId(`look-${scheme}-${width}`).waitFor({ state: 'attached' });
      const where = `${name}, ${width} wide, ${scheme}`;
      if (process.env.SCREENSHOTS) await savePicture(page, `${process.env.SCREENSHOTS}/${name}-${width}-${scheme}.png`);
      await expect.soft.poll(() => page.evaluate(measureFaults), { message: where, timeout: 3000 }).toEqual([]);
      // Axe is slow, so it sees each width and each scheme once.
      if ((width === 320) === (scheme === 'dark')) await expectNoAxeViolations(page, where);
    }
  }
  await page.setViewportSize(before);
  await page.emulateMedia({ colorScheme: 'light' });
}

async function expectNoAxeViolations(page: Page, where: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({
      runOnly: { type: 'tag', values: AXE_TAGS },
      rules: { 'color-contrast-enhanced': { enabled: true } },
      resultTypes: ['violations'],
    })
    .setLegacyMode()
    .analyze();
  expect
    .soft(
      violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
      where,
    )
    .toEqual([]);
}

/** The page scrolls inside the window, so the window grows to show all of it. */
async function savePicture(page: Page, path: string): Promise<void> {
  const size = page.viewportSize()!;
  const hidden = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('[role="main"]')].map((main) => main.scrollHeight - main.clientHeight),
    ),
  );
  await page.setViewportSize({ ...size, height: Math.min(size.height + hidden, 4000) });
  await page.screenshot({ path });
  await page.setViewportSize(size);
}
