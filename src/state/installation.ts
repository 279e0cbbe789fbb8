import { useStore } from 'zustand';

import { installation } from '../services/device/installation';
import type { Installation } from '../types/installation';

export function useInstallation(): Installation {
  return useStore(installation);
}
