import type { Captured, CaptureSource } from './captured';

/** Neither a file chooser nor a recording outlives its page. */
export async function findLeftover(
  _source: CaptureSource,
  _startedAt: number,
): Promise<Captured | 'nothing' | 'unusable'> {
  return 'nothing';
}
