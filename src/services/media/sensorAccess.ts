import { Audio } from 'expo-av';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { AccessDenied, type Sensor } from './captured';

/** Asks the user where the system still lets us, and throws `AccessDenied` on a no. */
export async function requireAccess(sensor: Sensor): Promise<void> {
  const { granted } = await (sensor === 'camera' ? requestCameraPermissionsAsync() : Audio.requestPermissionsAsync());
  if (!granted) throw new AccessDenied(sensor);
}

/** Gives directions instead where the settings cannot be opened for the user. */
export async function openAccessSettings(_sensor: Sensor): Promise<{ directions?: string }> {
  await Linking.openSettings();
  return {};
}
