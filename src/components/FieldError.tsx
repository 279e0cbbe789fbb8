import type { ReactElement } from 'react';

import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="detail" ink="danger">
      {message}
    </Text>
  );
}
