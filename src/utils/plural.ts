/** "1 submission", "2 submissions"; pass `many` where adding an s is wrong. */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}
