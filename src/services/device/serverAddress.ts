export const serverUrlIsEditable: boolean = true;

export function defaultServerUrl(): string {
  return String(process.env.EXPO_PUBLIC_API_URL ?? '');
}
