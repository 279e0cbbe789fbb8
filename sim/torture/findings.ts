export type FindingKind = 'lost' | 'duplicated' | 'stuck' | 'leaked' | 'untrue';
export type Finding = { kind: FindingKind; what: string };
export type Report = (kind: FindingKind, what: string) => void;

/**
 * `serverLosses` counts the runs in which the server lost something that it had acknowledged, and
 * `filesToFollow` the links that an email marked so.
 */
export type Totals = { runs: number; faults: number; serverLosses: number; filesToFollow: number } & Record<
  FindingKind,
  number
>;

export function noTotals(): Totals {
  return {
    runs: 0,
    faults: 0,
    serverLosses: 0,
    filesToFollow: 0,
    lost: 0,
    duplicated: 0,
    stuck: 0,
    leaked: 0,
    untrue: 0,
  };
}
