import { Platform } from 'react-native';
import * as z from 'zod';

// Zod compiles its checks with eval, which the web app's security policy forbids. This must run before any schema is made.
z.config({ jitless: Platform.OS === 'web' });
