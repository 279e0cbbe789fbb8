export function formatBytes(bytes: number): string {
  if (bytes < 1000 * 2 ** 10) return `${Math.ceil(bytes / 2 ** 10)} KB`;
  if (bytes < 1000 * 2 ** 20) return `${Number((bytes / 2 ** 20).toFixed(1))} MB`;
  return `${Number((bytes / 2 ** 30).toFixed(1))} GB`;
}
