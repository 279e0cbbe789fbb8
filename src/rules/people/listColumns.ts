import type { Shift } from '../log/vocabulary';
import { searchKey } from '../values/names';

// What the cells of a pasted crew list stand for.

/** One row's words, not yet checked. */
export type ListedPerson = { name: string; role: string; shift: string };

const HEADINGS = {
  name: /^((full|employee|employees|worker|staff) )?names?( (and|&) surname)?$|^(nombres?|nome|nom)$/,
  /** Holds the name only where no column is called so, since it may as well hold a number. */
  person: /^(employees?|workers?|person|people|staff)$/,
  first: /^((first|given|fore) ?names?|prenom)$/,
  initials: /^initials?$/,
  last: /^(last ?name|family name|surname|apellidos?|apelido|sobrenome)$/,
  role: /^(role|job|job (title|role|description)|position|occupation|trade|designation|cargo|puesto|funcao|poste)$/,
  shift: /^((default|usual) )?shift$|^turno$/,
};

const SHIFT_WORDS: [Shift, RegExp][] = [
  ['day', /^(d|ds|d s|days?|morning|dia|jour)( ?(shift|crew))?$/],
  ['night', /^(n|ns|n s|nights?|noche|noite|nuit)( ?(shift|crew))?$/],
  ['other', /^(other|afternoon|evening|swing)( ?(shift|crew))?$/],
];

function wordsOf(cell: string): string {
  return searchKey(cell.replace(/[_.:*/]/g, ' '));
}

export function shiftNamed(cell: string): Shift | undefined {
  const words = wordsOf(cell);
  return SHIFT_WORDS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** If this row is a header, gives the reader of the rows below it. */
export function readerUnder(header: readonly string[]): ((cells: readonly string[]) => ListedPerson) | undefined {
  const headings = header.map(wordsOf);
  const at = (kind: keyof typeof HEADINGS): number => headings.findIndex((words) => HEADINGS[kind].test(words));
  const [name, person, first, last, role, shift] = [
    at('name'),
    at('person'),
    at('first'),
    at('last'),
    at('role'),
    at('shift'),
  ];
  // "Worker" beside a name is a role, not a heading.
  const others = [person, role, shift].filter((column) => column >= 0).length;
  const isAlone = person >= 0 && header.filter(Boolean).length === 1;
  if (Math.max(name, first, last) < 0 && others < 2 && !isAlone) return undefined;

  const beforeLast = name >= 0 ? name : last >= 0 ? at('initials') : person;
  const nameColumns = first >= 0 ? [first, last >= 0 ? last : name] : [beforeLast, last];
  return (cells) => ({
    name: nameColumns
      .map((column) => cells[column])
      .filter(Boolean)
      .join(' '),
    role: cells[role] ?? '',
    shift: cells[shift] ?? '',
  });
}

/** A payroll or phone number, a date or an email address. */
function isReference(cell: string): boolean {
  return !/\p{L}/u.test(cell) || /^\S*[\d@]\S*$/.test(cell);
}

/** Without a header: the name comes first, numbers aside, then role and shift in either order. Other words are `unread`. */
export function readerOfBareRows(
  rows: readonly (readonly string[])[],
): (cells: readonly string[]) => ListedPerson & { unread: string[] } {
  const firstWords = rows.map((cells) => cells.findIndex((cell) => !isReference(cell))).filter((at) => at >= 0);
  const nameColumn = Math.min(...new Set(firstWords));
  return (cells) => {
    const nameAt = cells[nameColumn] ? cells.findIndex((cell) => !isReference(cell)) : nameColumn;
    const rest = cells.slice(nameAt + 1).filter((cell) => !isReference(cell));
    const [role = '', ...unread] = rest.filter((cell) => !shiftNamed(cell));
    return { name: cells[nameAt] ?? '', role, shift: rest.find(shiftNamed) ?? '', unread };
  };
}
