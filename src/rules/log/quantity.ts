import type { Parsed } from '../../types/parsed';
import { LIMITS } from '../values/limits';
import { nameKey } from '../values/names';
import { plainDigits } from '../values/typedDigits';
import type { Unit } from './vocabulary';

export type DecimalMark = '.' | ',';
export type MineralTotal = { mineral: string; unit: Unit; quantity: number };

// Groups of three, or of two before the last as in India, all parted by the same mark.
const GROUPED = /^[1-9]\d{0,2}(?:([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3})$/;
const NOT_A_NUMBER = 'Enter the quantity as a number, like 412.5';

/** Why this number cannot be a quantity, if it cannot. */
export function quantityProblem(quantity: number): string | undefined {
  if (!(quantity > 0)) return 'Quantity must be above 0';
  if (quantity > LIMITS.quantity) return 'Quantity must be below a billion';
  if (Number(quantity.toFixed(3)) !== quantity) return 'Quantity can have at most 3 decimals';
  return undefined;
}

function readNumber(text: string, decimalMark: DecimalMark): Parsed<number> {
  const [, whole = text, mark, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const digitsOf = (part: string): string => part.replace(/\D/g, '');

  if (mark && GROUPED.test(text)) {
    if (whole.includes(mark)) return { value: Number(digitsOf(text)) };
    if (mark !== decimalMark) {
      const asDecimal = formatQuantity(Number(`${whole}.${fraction}`), decimalMark);
      return { error: `${text} could mean ${digitsOf(text)} or ${asDecimal}. Type the one you mean` };
    }
  }

  const wholeIsReadable = /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  if (!wholeIsReadable || whole + fraction === '') return { error: NOT_A_NUMBER };
  return { value: Number(`${digitsOf(whole) || '0'}.${fraction}`) };
}

/** Reads 1.5, 1,5, 1,250.5, 1.250,5 or 1 250,5. `decimalMark` is the phone's own, and settles 1.250. */
export function parseQuantity(typed: string, decimalMark: DecimalMark): Parsed<number> {
  const text = plainDigits(typed).replace(/’/g, "'").replace(/^\+ ?/, '');
  if (text === '') return { error: 'Enter a quantity' };

  const read = /^[-−–] ?[\d.,]/.test(text) ? { value: -1 } : readNumber(text, decimalMark);
  const error = read.value === undefined ? read.error : quantityProblem(read.value);
  return error === undefined ? read : { error };
}

/** Without grouping, so that it reads back as the same number. */
export function formatQuantity(quantity: number, decimalMark: DecimalMark = '.'): string {
  return String(quantity).replace('.', decimalMark);
}

/** A typed tally, one up or down; none is an empty field. Undefined if it cannot be read or cannot go that way. */
export function countedOn(typed: string, step: number, decimalMark: DecimalMark): string | undefined {
  const before = /^0*$/.test(plainDigits(typed)) ? 0 : parseQuantity(typed, decimalMark).value;
  if (before === undefined) return undefined;
  const after = Math.round((before + step) * 1000) / 1000;
  if (after === 0) return '';
  return quantityProblem(after) ? undefined : formatQuantity(after, decimalMark);
}

/** One total per mineral and unit, added in thousandths so that 0.1 + 0.2 is 0.3. */
export function mineralTotals(entries: readonly MineralTotal[]): MineralTotal[] {
  const totals = new Map<string, MineralTotal>();
  for (const { mineral, unit, quantity } of entries) {
    const key = `${unit}|${nameKey(mineral)}`;
    const total = totals.get(key) ?? { mineral, unit, quantity: 0 };
    const thousandths = Math.round(total.quantity * 1000) + Math.round(quantity * 1000);
    totals.set(key, { ...total, quantity: thousandths / 1000 });
  }
  return [...totals.values()];
}
