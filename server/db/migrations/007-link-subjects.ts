export const linkSubjects: string[] = ['alter table links add column subject text'];
