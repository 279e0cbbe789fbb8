export const serverUrlIsEditable: boolean = false;

export function defaultServerUrl(): string {
  return window.location.origin;
}
