import type { IssueRow } from './logForm';

export function blankIssue(id: string, now: number): IssueRow {
  const createdAt = new Date(now).toISOString();
  return { id, title: '', type: 'other', severity: 'med', createdAt, attachments: [] };
}
