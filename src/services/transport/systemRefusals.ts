import { isAxiosError } from 'axios';

import { UnsafeConnectionError } from '../../utils/unsafeConnectionError';

// Android's words, then iOS's. React Native passes on no code.
const REFUSALS = [
  {
    said: /CLEARTEXT|App Transport Security/,
    meaning: 'This app does not allow plain http:// to that server. Ask for its https:// address.',
  },
  {
    said: /parse TLS|WRONG_VERSION|Trust anchor|not verified|An SSL error|certificate/,
    meaning:
      'What answered at that address has no certificate that this phone trusts. Check the address and the Wi-Fi.',
  },
];

/** Throws a failed call's error on, in plain words where the system refused the connection. */
export function explainRefusal(error: unknown): never {
  // React Native leaves the system's reason where the reply's text would be.
  const reason = isAxiosError(error) ? (error.request as XMLHttpRequest | undefined)?.responseText : undefined;
  const refusal = REFUSALS.find(({ said }) => said.test(reason ?? ''));
  throw refusal ? new UnsafeConnectionError(refusal.meaning, { cause: error }) : error;
}
