import { searchKey } from '../values/names';

type Named = { name: string; role?: string };

/** Equal for two names that a reader would take for one person's: case, spacing, accents and punctuation aside. */
export function personKey(name: string): string {
  const givenNameFirst = name.split(',').reverse().join(' ');
  return searchKey(givenNameFirst.replace(/[.-]/g, ' '));
}

/**
 * Gives the name by which to list each of these people. It is the plain name, unless someone else among them has it
 * too: then "John Banda (Driller)", and where the roles are alike as well, "John Banda (Driller, 2)".
 * People are told apart by `idOf`, so someone may be given more than once.
 */
export function listedNames<Person extends Named>(
  people: Iterable<Person>,
  idOf: (person: Person) => string,
): (person: Person) => string {
  const nameAndRole = ({ name, role = '' }: Named): string => `${personKey(name)}\n${searchKey(role)}`;
  const idsByKey = new Map<string, Set<string>>();
  for (const person of people) {
    for (const key of [personKey(person.name), nameAndRole(person)]) {
      idsByKey.set(key, (idsByKey.get(key) ?? new Set<string>()).add(idOf(person)));
    }
  }

  return (person) => {
    if ((idsByKey.get(personKey(person.name))?.size ?? 0) < 2) return person.name;
    // Numbered by id, so that every list and every phone numbers them alike.
    const alike = [...(idsByKey.get(nameAndRole(person)) ?? [])].sort();
    const marks = [person.role, alike.length > 1 && alike.indexOf(idOf(person)) + 1].filter(Boolean);
    return marks.length > 0 ? `${person.name} (${marks.join(', ')})` : person.name;
  };
}
