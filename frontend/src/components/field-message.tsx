import { inputProblems, isInputProblem } from '@humraah/contract';
import type { ReactElement } from 'react';
import { getLanguage } from '@/i18n';
import { AnnouncedText } from './announced-text';
import { Text } from './text';

interface FieldMessageProps {
  /** Words to show, or the name that a contract schema gives to a problem. */
  error?: string;
  hint?: string;
}

/** The line under a field: its error if it has one, or else its hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <AnnouncedText role="alert" variant="caption" weight="medium" color="danger">
        {isInputProblem(error) ? inputProblems[error][getLanguage()] : error}
      </AnnouncedText>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
