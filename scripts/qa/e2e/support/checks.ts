import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, type Page } from '@playwright/test';

const AXE_SOURCE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Chromium logs every refusal and lost connection, which tests cause on purpose. */
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

/** Collects what the page throws or logs as an error. */
export function watchErrors(page: Page) {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

/** Runs in the page: the text that reaches under the tab bar, and that no scrolling can free. */
function textUnderTabBar() {
  const bar = document.querySelector('[data-testid="tab-bar"]');
  if (!bar?.checkVisibility() || bar.closest('[aria-hidden="true"]')) return [];
  const barTop = bar.getBoundingClientRect().top;

  return [...document.querySelectorAll('#root [dir="auto"], #root input, #root textarea')]
    .filter((leaf) => !bar.contains(leaf) && !leaf.closest('[aria-hidden="true"]'))
    .filter((leaf) => {
      let { bottom } = leaf.getBoundingClientRect();
      for (let box = leaf.parentElement; box; box = box.parentElement) {
        const scrolls = /auto|scroll/.test(getComputedStyle(box).overflowY);
        if (scrolls) bottom = Math.min(bottom, box.getBoundingClientRect().bottom);
      }
      return bottom > barTop + 1;
    })
    .map((leaf) => leaf.textContent);
}

/** What must hold on every screen. It runs by itself at the end of each test. */
export async function expectSoundScreen(page: Page) {
  await expect(page.locator('body')).not.toContainText(
    /\bNaN\b|\bundefined\b|\[object |Invalid Date/,
    {
      useInnerText: true,
    },
  );
  await expect
    .poll(() => page.evaluate(textUnderTabBar), { message: 'text under the tab bar' })
    .toEqual([]);
}

/** No WCAG 2.2 AA violation that axe can find. */
export async function expectAccessible(page: Page) {
  await page.evaluate(await readFile(AXE_SOURCE, 'utf8'));
  const violations = await page.evaluate(async (runOnly) => {
    // A colour that is still fading in would be measured halfway.
    const ending = document.getAnimations().filter((one) => one instanceof CSSTransition);
    await Promise.allSettled(ending.map((one) => one.finished));
    const { violations } = await window.axe.run({ runOnly });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
    );
  }, WCAG_AA);
  expect(violations).toEqual([]);
}
