import type { ReactElement } from 'react';
import { Text } from './text';

interface FieldMessageProps {
  error?: string;
  hint?: string;
}

/** The line under a field: its error if it has one, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="caption" weight="medium" color="danger">
        {error}
      </Text>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
