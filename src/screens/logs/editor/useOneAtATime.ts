import { useRef, useState } from 'react';

import { messageOf } from '../../../utils/messageOf';

/** Runs an action unless it is running already, so that a double tap is one tap. `error` is why it last failed. */
export function useOneAtATime(action: () => Promise<void>): { run: () => void; busy: boolean; error?: string } {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; error?: string }>({ busy: false });

  function finish(error?: string): void {
    running.current = false;
    setState({ busy: false, error });
  }

  function run(): void {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    action().then(
      () => finish(),
      (error: unknown) => finish(messageOf(error)),
    );
  }
  return { run, ...state };
}
