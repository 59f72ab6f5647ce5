import { inputProblems, isInputProblem } from '@humraah/contract';
import type { ReactElement } from 'react';
import { getLanguage } from '@/i18n';
import { AnnouncedText } from './announced-text';
import { ScrollIntoView } from './scroll-into-view';
import { Text } from './text';

interface FieldMessageProps {
  /** This is either the words to show, or a contract schema's name for the problem. */
  error?: string;
  hint?: string;
}

/** Shows a field's error and scrolls to it. With no error, it shows the hint. */
export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (error) {
    return (
      <ScrollIntoView key={error}>
        <AnnouncedText role="alert" variant="caption" weight="medium" color="danger">
          {isInputProblem(error) ? inputProblems[error][getLanguage()] : error}
        </AnnouncedText>
      </ScrollIntoView>
    );
  }
  return hint ? <Text variant="caption">{hint}</Text> : null;
}
