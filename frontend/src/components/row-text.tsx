import type { ReactElement } from 'react';
import type { ColorName } from '@/theme';
import { Column } from './column';
import { Text } from './text';

interface RowTextProps {
  label: string;
  caption?: string;
  color?: ColorName;
}

/** The middle of a menu, choice or switch row. */
export function RowText({ label, caption, color }: RowTextProps): ReactElement {
  return (
    <Column grow>
      <Text variant="row" color={color}>
        {label}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Column>
  );
}
