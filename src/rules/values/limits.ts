/** One set of limits for phone and server: what the editor accepts, the server accepts. */
export const LIMITS = {
  crew: 500,
  minerals: 200,
  issues: 100,
  attachmentsPerIssue: 20,
  recipients: 20,
  textLength: 10_000,
  nameLength: 80,
  mineralLength: 60,
  subjectLength: 200,
  quantity: 999_999_999,
  shiftHours: 16,
  logBytes: 2 ** 20,
  fileBytes: 200 * 2 ** 20,
  videoSeconds: 120,
  audioSeconds: 600,
  linkDays: 7,
} as const;
