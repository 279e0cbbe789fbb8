import { searchKey } from '../values/names';
import { readerOfBareRows, readerUnder, shiftNamed, type ListedPerson } from './listColumns';
import { personKey } from './namesakes';
import { plainLines, rowsOf, separatorOf, type Separator } from './pastedRows';
import { employeeSchema, type Employee } from './roster';

/** What follows a comma in a list with no header: "Ana Ruiz, Driller", "Ana Ruiz, Mei Chen" or "Ruiz, Ana". */
export const COMMA_MEANINGS = ['role', 'person', 'name'] as const;
export type CommaMeaning = (typeof COMMA_MEANINGS)[number];

export type NewPerson = Omit<Employee, 'id' | 'active'>;

export type CrewList = {
  people: NewPerson[];
  /** Those on the roster whom the list names. */
  known: Employee[];
  /** Each says what was not taken, and why. */
  remarks: string[];
  /** Set where commas could be read in more than one way: how they were. */
  commas?: CommaMeaning;
};

type Reading = { listed: ListedPerson[]; remarks: string[]; commas?: CommaMeaning };

const MOST_ROWS = 1_000;
const MOST_TITLE_ROWS = 10;
/** How a message sets a role off from a name: "Ana - Driller", "Ana: Driller", "Ana (Driller)". */
const ASIDE = / [-–—/] |[–—]|: | ?[()] ?/;
/** A heading with its people on the same line: "Night shift: Ana, Mei". */
const LABEL = /^([^,:\n]+):\*? +(?=\S)/gm;
const GROUP = /\b(crew|team|names|people|staff|workers)\b/i;
const SUM = /^(grand |sub ?)?totals?:?$/i;

const newPersonSchema = employeeSchema.omit({ id: true, active: true });

function leftOut(words: readonly string[], why: string): string {
  const row = words.filter(Boolean).join(', ');
  return `“${row.length > 40 ? `${[...row].slice(0, 40).join('')}…` : row}” is left out. ${why}.`;
}

function readUnderHeader(rows: readonly string[][], separator: Separator): Reading | undefined {
  // The widest that fits, since a title or a row of group names above it may fit too.
  const readers = rows.slice(0, MOST_TITLE_ROWS).map(readerUnder);
  const width = (at: number): number => (readers[at] ? (rows[at]?.filter(Boolean).length ?? 0) : 0);
  const headerAt = readers.reduce((best, _, at) => (width(at) > width(best) ? at : best), 0);
  const read = readers[headerAt];
  const header = rows[headerAt];
  if (!read || !header) return undefined;

  const listed: ListedPerson[] = [];
  const remarks = rows.slice(0, headerAt).map((cells) => leftOut(cells, 'It is above the header'));
  for (const cells of rows.slice(headerAt + 1)) {
    if (cells.join() === header.join()) continue;
    const isCutAtAComma = separator === ',' && cells.slice(header.length).some(Boolean);
    if (!isCutAtAComma) listed.push(read(cells));
    else if (header.length === 1) listed.push(read([cells.filter(Boolean).join(', ')]));
    else remarks.push(leftOut(cells, 'It has more commas than the header. Put quotes around a name that has one'));
  }
  return { listed, remarks };
}

/** A line such as "Night shift:" heads those below it. */
function readBareRows(rows: readonly string[][]): Reading {
  const read = readerOfBareRows(rows);
  const reading: Reading = { listed: [], remarks: [] };
  const unread = new Set<string>();
  let shift = '';
  for (const cells of rows) {
    const line = cells.filter(Boolean).join(', ');
    if (shiftNamed(line)) {
      shift = line;
    } else if (/:\*?$/.test(line) || readerUnder(cells)) {
      shift = '';
      reading.remarks.push(leftOut([line], 'It reads as a heading'));
    } else {
      const person = read(cells);
      if (person.name) reading.listed.push({ ...person, shift: person.shift || shift });
      else reading.remarks.push(leftOut([line], 'It has no name'));
      for (const cell of person.name ? person.unread : []) unread.add(cell);
    }
  }
  if (unread.size > 0) {
    reading.remarks.push(`Each row is read as one name, role and shift, which leaves out: ${[...unread].join('; ')}.`);
  }
  return reading;
}

/** Over several lines it takes full names, all different, to tell people from their roles and sites. */
function isRunOfNames(rows: readonly string[][]): boolean {
  const cells = rows.flat().filter(Boolean);
  if (!rows.some((row) => row.filter(Boolean).length > 2) || cells.some(shiftNamed)) return false;
  return rows.length === 1 || (cells.every((cell) => cell.includes(' ')) && new Set(cells).size === cells.length);
}

function readMessage(message: string, wanted: CommaMeaning | undefined): Reading {
  const text = message.replace(LABEL, (whole, label: string) =>
    shiftNamed(label) || GROUP.test(label) ? `${label}:\n` : whole,
  );
  const rows = rowsOf(text, ',');
  const withCommas = rows.filter((cells) => cells.filter(Boolean).length > 1 && !cells.at(-1)?.endsWith(':'));
  const commas = withCommas.length > 0 ? (wanted ?? (isRunOfNames(withCommas) ? 'person' : 'role')) : undefined;

  const eachName = (cells: string[]): string[][] =>
    cells.flatMap((cell) => cell.split(/(?:^| )(?:and|&) /).flatMap((name) => (name ? [[name]] : [])));
  const people =
    commas === 'name'
      ? rowsOf(text, '\t')
      : commas === 'person'
        ? rows.flatMap((cells) => (cells.at(-1)?.endsWith(':') ? [cells] : eachName(cells)))
        : rows;
  return { ...readBareRows(people.map((cells) => cells.flatMap((cell) => cell.split(ASIDE)))), commas };
}

function readPasted(pasted: string, commas: CommaMeaning | undefined): Reading {
  const text = plainLines(pasted);
  const separator = separatorOf(text);
  const rows = rowsOf(text, separator);
  return readUnderHeader(rows, separator) ?? (separator === ',' ? readMessage(text, commas) : readBareRows(rows));
}

/** Reads rows pasted from a spreadsheet, a CSV file or a chat message. No row is dropped without a word. */
export function readCrewList(pasted: string, roster: readonly Employee[], commas?: CommaMeaning): CrewList {
  const { listed, ...reading } = readPasted(pasted, commas);
  const list: CrewList = { ...reading, people: [], known: [] };
  if (listed.length > MOST_ROWS)
    return { ...list, remarks: [`A list can have at most ${MOST_ROWS} people. Add it in parts.`] };

  const onRoster = new Map(roster.map((employee) => [personKey(employee.name), employee]));
  const rolesByName = new Map<string, string[]>();
  for (const { name, role, shift } of listed) {
    const defaultShift = shiftNamed(shift);
    const { data: person, error } = newPersonSchema.safeParse({ name, role: role || undefined, defaultShift });
    const key = personKey(name);
    const known = onRoster.get(key);
    const roles = rolesByName.get(key) ?? [];

    if (!person) {
      list.remarks.push(leftOut([name, role, shift], error.issues[0]?.message ?? ''));
    } else if (SUM.test(name)) {
      list.remarks.push(leftOut([name, role], 'It reads as a total'));
    } else if (known) {
      if (!list.known.includes(known)) list.known.push(known);
    } else if (roles.some((other) => !other || !role || other === searchKey(role))) {
      list.remarks.push(`${name} is listed twice, and is added once.`);
    } else {
      rolesByName.set(key, [...roles, searchKey(role)]);
      list.people.push(person);
      if (shift && !defaultShift)
        list.remarks.push(`${name} gets no default shift: “${shift}” is not Day, Night or Other.`);
    }
  }
  return list;
}
