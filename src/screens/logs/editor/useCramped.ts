import { useWindowDimensions } from 'react-native';

import { useKeyboardShown } from '../../../components/useKeyboardShown';

const ROOMY_HEIGHT = 640;

/** Whether the keyboard leaves so little of a small screen, or of large text, that only the field and Submit fit. */
export function useCramped(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return useKeyboardShown() && height / fontScale < ROOMY_HEIGHT;
}
