import { DOUBLE_TAP_MS } from '../../src/components/doubleTaps';
import { fingerOn } from '../support/finger';
import type { Phone } from '../support/phone';
import { button } from '../support/screens';
import { copyStorage, installProbe, type Control } from './probe';

const GAP_MS = 200;
/** Past the autosave and the editor's delayed question, so that those are not taken for the second tap's doing. */
const FIRST_TAP_MS = DOUBLE_TAP_MS + 60;

type Place = { screen: string; offered: string };
/** A press, and where it was made. */
type Step = Place & { kind: string };
type Lead = { control: Control; route: Step[]; place: Place };

type Names = {
  /** What the phone's records hold: people, sites, minerals. */
  data: RegExp;
  /** The controls whose every tap should count. */
  steppers: RegExp;
  /** Where to begin. */
  first: RegExp;
};

export type Tried = Control & { secondEffect: string[] };

/** The route without its round trips, if places are the same when they agree in this. */
function withoutDetours(route: Step[], end: Place, sameBy: keyof Place): Step[] {
  const direct: Step[] = [];
  for (const step of [...route, { ...end, kind: '' }]) {
    const earlier = direct.findIndex((other) => other[sameBy] === step[sameBy]);
    direct.splice(earlier < 0 ? direct.length : earlier, Infinity, step);
  }
  return direct.slice(0, -1);
}

/**
 * Double-taps every kind of control that can be reached from the Logs list as the phone stands now. The second tap
 * lands once the first has had its whole effect, which is the worst case, though by the finger's time it is 200 ms later.
 */
export async function doubleTapEverything(phone: Phone, { data, steppers, first }: Names) {
  const { page, url } = phone;
  const probe = (method: string, argument?: unknown) =>
    page.evaluate(([name, given]) => window.probe[name](given), [method, argument]);
  const finger = await fingerOn(page);
  const leads = new Map<string, Lead>();
  const tried = new Map<string, Tried>();
  const givenUp = new Set<string>();
  let walked: Step[] = [];

  async function restart(storage: 'save' | 'restore') {
    await page.goto(`${url}/metadata.json`);
    await page.evaluate(copyStorage, storage);
    await page.goto(url);
    await button(page, 'New log').waitFor();
    walked = [];
  }

  /** Notes the way to each control on offer here. */
  async function look() {
    const controls: Control[] = await probe('controls');
    const place = { screen: controls[0]?.screen, offered: controls.map(({ kind }) => kind).join() };
    for (const control of controls) {
      const known = leads.get(control.kind);
      if (!known || known.route.length > walked.length) leads.set(control.kind, { control, route: walked, place });
    }
    return { controls, take: (kind: string) => (walked = [...walked, { kind, ...place }]) };
  }

  async function press(kind: string): Promise<boolean> {
    const { take } = await look();
    if (!(await probe('press', kind))) return false;
    take(kind);
    await probe('settle', 60);
    return true;
  }

  /** From a fresh start, by the shortest way that still leads to the control. */
  async function goTo({ control, route, place }: Lead): Promise<boolean> {
    const ways = [withoutDetours(route, place, 'screen'), withoutDetours(route, place, 'offered'), route];
    for (const way of ways.filter((each, rank) => each.length !== ways[rank - 1]?.length)) {
      await restart('restore');
      for (const { kind } of way) if (!(await press(kind))) break;
      await probe('settle', 150);
      if ((await probe('aimAt', control.kind)) !== 'gone') return true;
    }
    return false;
  }

  /** What the second tap changed; undefined if the control left before the first. */
  async function secondEffectOf({ kind }: Control): Promise<string[] | undefined> {
    const { take } = await look();
    const point = await probe('aimAt', kind);
    if (point === 'gone') return undefined;
    if (point === 'covered') return ['something lies over it'];
    const firstTap = await finger.touch(point);
    take(kind);
    await page.waitForTimeout(FIRST_TAP_MS);
    await page.waitForFunction(() => !document.querySelector('[aria-busy=true]'));
    const before: string[] = await probe('state');
    await finger.touch(point, firstTap + GAP_MS);
    await probe('settle', 40);
    const after: string[] = await probe('state');
    return [...after.filter((line) => !before.includes(line)), ...before.filter((line) => !after.includes(line))];
  }

  async function tryOut(lead: Lead) {
    const { control } = lead;
    let secondEffect = await secondEffectOf(control);
    // A timer may have fired just then. It will not do so twice.
    if (secondEffect?.length && !steppers.test(control.name) && (await goTo(lead))) {
      secondEffect = (await secondEffectOf(control)) ?? secondEffect;
    }
    if (secondEffect) tried.set(control.kind, { ...control, secondEffect });
  }

  await page.addInitScript(installProbe, data.source);
  await restart('save');
  const revisited = new Set<string>();
  for (;;) {
    const { controls } = await look();
    const waiting = [...leads.values()].filter(({ control }) => !tried.has(control.kind) && !givenUp.has(control.kind));
    // From the foot of the screen, where its main action is, before other taps have spoilt the form.
    const untried = controls.filter(({ kind }) => !tried.has(kind)).reverse();
    const next =
      untried.find(({ name }) => first.test(name)) ??
      untried.find((control) => !control.isWayOut) ??
      untried.find((control) => control.isTab) ??
      untried[0];
    if (next) {
      await tryOut(leads.get(next.kind)!);
      continue;
    }
    if (waiting.length === 0) break;

    // Stepping to another tab or back is quicker than starting again.
    const visit = ({ kind }: Control) => `${tried.size} ${controls[0].screen} ${kind}`;
    const ways = controls.filter((control) => control.isWayOut && !revisited.has(visit(control)));
    const way =
      ways.find(({ isTab, name }) => isTab && waiting.some(({ control }) => control.screen === name)) ??
      ways.find(({ isTab }) => !isTab);
    if (way) {
      revisited.add(visit(way));
      await press(way.kind);
    } else {
      const lead = waiting.at(-1)!;
      givenUp.add(lead.control.kind);
      await goTo(lead);
    }
  }
  return { tried: [...tried.values()], unreached: [...givenUp].filter((kind) => !tried.has(kind)) };
}
