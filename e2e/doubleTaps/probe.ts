/** `kind` is the same for controls that differ only in whose row, which day or what figure they are for. */
export type Control = { screen: string; name: string; kind: string; isWayOut: boolean; isTab: boolean };

/** Runs in the page, before the app. It finds controls by their roles alone, so it knows no screen. */
export function installProbe(dataPattern: string) {
  const CONTROLS = 'button, a, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';
  const DATES = /\b(Mon|Tue|Wed|Thu|Fri|Sat|Sun)(\w*day)?\b|\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)\w*/g;
  const general = (text: string) =>
    text
      .replace(new RegExp(dataPattern, 'g'), '…')
      .replace(DATES, '')
      .replace(/[\d.:]+|\s+/g, '');

  let deeds = 0;
  const count = (owner, method: string) => {
    const original = owner[method];
    owner[method] = function (...parameters) {
      deeds += 1;
      return original.apply(this, parameters);
    };
  };
  count(IDBObjectStore.prototype, 'put');
  count(IDBObjectStore.prototype, 'delete');
  count(URL, 'createObjectURL');
  // The camera is opened and closed again.
  HTMLInputElement.prototype.click = function () {
    deeds += 1;
    this.dispatchEvent(new Event('cancel'));
  };

  let changedAt = 0;
  new MutationObserver(() => (changedAt = performance.now())).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });

  const topLayer = () => [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (selector: string) =>
    [...topLayer().querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const nameOf = (element: HTMLElement) => (element.ariaLabel ?? element.innerText).trim();

  function found(): [Control, HTMLElement][] {
    const isDialog = topLayer() !== document.body;
    const [tab] = shown('[role=tab][aria-selected=true]');
    const screen = isDialog ? topLayer().ariaLabel : nameOf(tab ?? shown('[role=heading], h1')[0] ?? document.body);
    // Tabs share their header and footer, which need trying only once.
    const place = general(isDialog || !tab ? screen : nameOf(shown('[role=tab]')[0]));
    return shown(CONTROLS)
      .filter((element) => element.ariaDisabled !== 'true')
      .map((element) => {
        const name = nameOf(element);
        const isWayOut = element.role === 'tab' || /^(Back|Close|Cancel|Keep editing|Leave it|OK)$/.test(name);
        const choiceOf = element.closest('[role=radiogroup]')?.ariaLabel ?? '';
        const kind = `${place} › ${general(choiceOf + name)}`;
        return [{ screen, name, kind, isWayOut, isTab: element.role === 'tab' }, element];
      });
  }

  const elementOf = (kind: string) => found().find(([control]) => control.kind === kind)?.[1];
  const frame = () => new Promise(requestAnimationFrame);

  window.probe = {
    controls: () => found().map(([control]) => control),

    /** Resolves once the screen has stood still for that long, or has shown that it never will. */
    async settle(stillMs: number) {
      const start = performance.now();
      do await frame();
      while (performance.now() - Math.max(start, changedAt) < stillMs && performance.now() - start < stillMs + 1000);
    },

    /** Presses as a key does, with no place. False if the control does not turn up. */
    async press(kind: string) {
      for (const end = performance.now() + 1500; !elementOf(kind) && performance.now() < end;) await frame();
      const element = elementOf(kind);
      element?.click();
      return element !== undefined;
    },

    /** Scrolls to the control, and gives its middle unless something lies over that. */
    async aimAt(kind: string) {
      elementOf(kind)?.scrollIntoView({ block: 'nearest' });
      await frame();
      const element = elementOf(kind);
      if (!element) return 'gone';
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      return element.contains(document.elementFromPoint(x, y)) ? { x, y } : 'covered';
    },

    /** All that a tap can bring about: other controls, another choice or value, a write, a file. */
    state: () => [
      ...found().map(([{ kind }, { ariaChecked, ariaExpanded, ariaSelected }]) =>
        [kind, ariaChecked, ariaExpanded, ariaSelected].join(' '),
      ),
      ...shown('input, textarea').map((field) => `${field.ariaLabel} = ${field.value}`),
      `${deeds} writes and files`,
    ],
  };
}

/** Runs in a page without the app: copies each of the app's databases to a spare, or back from it. */
export async function copyStorage(direction: 'save' | 'restore') {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  async function entriesOf(name: string) {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore('entries');
    const database = await done(request);
    return (mode) => database.transaction('entries', mode).objectStore('entries');
  }

  for (const { name } of await indexedDB.databases()) {
    if (name.startsWith('spare ')) continue;
    const names = [name, `spare ${name}`];
    const [from, to] = await Promise.all((direction === 'save' ? names : names.reverse()).map(entriesOf));
    const [keys, values] = await Promise.all([done(from('readonly').getAllKeys()), done(from('readonly').getAll())]);
    const target = to('readwrite');
    target.clear();
    keys.forEach((key, position) => target.put(values[position], key));
    await new Promise((resolve) => (target.transaction.oncomplete = resolve));
  }
}
