import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValue } from '../../types/keyValue';

export const deviceStorage: KeyValue = AsyncStorage;
