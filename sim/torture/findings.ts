export type FindingKind = 'lost' | 'duplicated' | 'stuck' | 'leaked';
export type Finding = { kind: FindingKind; what: string };
export type Report = (kind: FindingKind, what: string) => void;

export type Totals = { runs: number; faults: number } & Record<FindingKind, number>;

export function noTotals(): Totals {
  return { runs: 0, faults: 0, lost: 0, duplicated: 0, stuck: 0, leaked: 0 };
}
