export const SHIFTS = ['day', 'night', 'other'] as const;
export const UNITS = ['t', 'kg', 'm3', 'loads'] as const;
export const ISSUE_TYPES = ['obstacle', 'safety_violation', 'equipment', 'other'] as const;
export const SEVERITIES = ['low', 'med', 'high'] as const;
export const MEDIA_KINDS = ['photo', 'video', 'audio'] as const;
export const LOG_STATUSES = ['draft', 'queued', 'submitted', 'failed'] as const;

export type Shift = (typeof SHIFTS)[number];
export type Unit = (typeof UNITS)[number];
export type IssueType = (typeof ISSUE_TYPES)[number];
export type Severity = (typeof SEVERITIES)[number];
export type MediaKind = (typeof MEDIA_KINDS)[number];
export type LogStatus = (typeof LOG_STATUSES)[number];

/** The order of a day's shifts. */
export const SHIFT_RANKS: Record<Shift, number> = { day: 0, other: 1, night: 2 };

export const SHIFT_NAMES: Record<Shift, string> = { day: 'Day', night: 'Night', other: 'Other' };
export const UNIT_NAMES: Record<Unit, string> = { t: 't', kg: 'kg', m3: 'm³', loads: 'loads' };
export const SEVERITY_NAMES: Record<Severity, string> = { low: 'Low', med: 'Med', high: 'High' };
export const MEDIA_KIND_NAMES: Record<MediaKind, string> = { photo: 'Photo', video: 'Video', audio: 'Audio' };

export const ISSUE_TYPE_NAMES: Record<IssueType, string> = {
  obstacle: 'Obstacle',
  safety_violation: 'Safety violation',
  equipment: 'Equipment',
  other: 'Other',
};

export const LOG_STATUS_NAMES: Record<LogStatus, string> = {
  draft: 'Draft',
  queued: 'Queued',
  submitted: 'Submitted',
  failed: 'Failed',
};
