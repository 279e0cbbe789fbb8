/** A browser's video goes as it is. */
export async function shrinkVideo(_uri: string, _onProgress: (share: number) => void): Promise<string | undefined> {
  return undefined;
}
