import axe from 'axe-core';
import type { Page } from 'playwright-core';

const VIEWS = [
  { name: 'phone, light', width: 390, height: 844, colorScheme: 'light', textScale: 1, withAxe: true },
  { name: 'tablet, dark', width: 1024, height: 768, colorScheme: 'dark', textScale: 1, withAxe: true },
  { name: '320 dp', width: 320, height: 568, colorScheme: 'dark', textScale: 1, withAxe: false },
  { name: '200% text', width: 360, height: 740, colorScheme: 'light', textScale: 2, withAxe: false },
] as const;

/** Does to the page what a phone's text size setting does: text grows, icons and boxes do not. */
function scaleText(scale: number) {
  const hasText = (element: Element) =>
    element.matches('input, textarea') || [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
  for (const element of document.querySelectorAll('[data-scaled]')) element.removeAttribute('data-scaled');
  document.getElementById('text-scale')?.remove();
  if (scale === 1) return;

  const texts = [...document.body.querySelectorAll('div, span, h1, h2, h3, input, textarea')].filter(hasText);
  const rules = texts.map((element, number) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    if (/ionicons/i.test(fontFamily)) return '';
    element.setAttribute('data-scaled', String(number));
    const height = lineHeight === 'normal' ? 'normal' : `${parseFloat(lineHeight) * scale}px`;
    return `[data-scaled="${number}"]{font-size:${parseFloat(fontSize) * scale}px!important;line-height:${height}!important}`;
  });
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}

function layoutFaults(): string[] {
  const CONTROLS =
    'button, a, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const scope = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = [...scope.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]:not([dir])'),
  );
  const nameOf = (element: HTMLElement) => JSON.stringify((element.ariaLabel ?? element.innerText ?? '').slice(0, 50));
  const faults = [];

  for (const element of shown) {
    const box = element.getBoundingClientRect();
    const isControl = element.matches(CONTROLS);
    if (isControl && Math.min(box.width, box.height) < 47.5) {
      faults.push(`${nameOf(element)} is only ${Math.round(box.width)} by ${Math.round(box.height)}`);
    }

    const text = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE && node.textContent?.trim());
    if (element.matches('textarea') || (!isControl && text.length === 0)) continue;
    if (
      text.length > 0 &&
      (element.scrollWidth > element.clientWidth + 1 || element.scrollHeight > element.clientHeight + 6)
    ) {
      faults.push(`${nameOf(element)} is cut short`);
    }

    // It must lie within everything around it, up to whatever scrolls that way.
    let [acrossMatters, downMatters] = [true, true];
    for (let around = element.parentElement; around && around !== scope; around = around.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(around);
      const edge = around.getBoundingClientRect();
      if (display === 'contents' || edge.width * edge.height === 0) continue;
      acrossMatters &&= !/auto|scroll/.test(overflowX);
      downMatters &&= !/auto|scroll/.test(overflowY);
      const spillsAcross = acrossMatters && (box.left < edge.left - 1 || box.right > edge.right + 1);
      const spillsDown = downMatters && (box.top < edge.top - 1 || box.bottom > edge.bottom + 1);
      if (spillsAcross || spillsDown) {
        faults.push(`${nameOf(element)} spills out ${spillsAcross ? 'sideways' : 'above or below'}`);
        break;
      }
    }
  }
  return faults;
}

async function axeFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'], resultTypes: ['violations'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** Resolves once nothing has moved for three frames running. */
function layoutSettled(): Promise<void> {
  const positions = () =>
    [...document.querySelectorAll('[dir]')].map((text) => text.getBoundingClientRect().top).join();
  return new Promise((resolve) => {
    const watch = (before: string, stillFrames: number) =>
      requestAnimationFrame(() => {
        const now = positions();
        if (stillFrames === 3) resolve();
        else watch(now, now === before ? stillFrames + 1 : 0);
      });
    watch('', 0);
  });
}

/**
 * What is wrong with the screen or sheet on show, light and dark, on a phone, a tablet, at 320 dp and at 200% text:
 * axe-core's findings, targets under 48 dp, and text that is cut or spills. With SCREENSHOT_DIR set, it saves each view.
 */
export async function accessibilityFaults(page: Page, screenName: string): Promise<string[]> {
  const viewport = page.viewportSize();
  const faults = [];
  for (const { name, width, height, colorScheme, textScale, withAxe } of VIEWS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.evaluate(layoutSettled);
    await page.evaluate(scaleText, textScale);
    await page.evaluate(layoutSettled);

    const found = [...(await page.evaluate(layoutFaults)), ...(withAxe ? await axeFaults(page) : [])];
    faults.push(...new Set(found.map((fault) => `${screenName}, ${name}: ${fault}`)));
    const folder = process.env.SCREENSHOT_DIR;
    if (folder) await page.screenshot({ path: `${folder}/${`${screenName} ${name}`.replace(/\W+/g, '-')}.png` });
  }
  await page.evaluate(scaleText, 1);
  if (viewport) await page.setViewportSize(viewport);
  return faults;
}
