/** What typed text means, or a message that tells the user what to change. */
export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };
