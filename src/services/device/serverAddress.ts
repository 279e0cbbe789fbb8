export const serverUrlIsEditable: boolean = true;

export function defaultServerUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL ?? '';
}
