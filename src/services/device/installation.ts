import { createStore } from 'zustand/vanilla';

import type { Installation } from '../../types/installation';

// A phone app is installed, and its storage is its own.

export const installation = createStore<Installation>(() => ({ isWanted: false }));

export async function settleIn(): Promise<void> {}
