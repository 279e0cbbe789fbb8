import { shareAsync } from 'expo-sharing';

export function shareVideo(uri: string, mimeType: string): Promise<void> {
  return shareAsync(uri, { mimeType });
}
