import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

interface DetailRowProps {
  label: string;
  caption?: string;
  value: string | ReactElement;
  /** Makes the row larger and bold, as for a total. */
  strong?: boolean;
  valueColor?: ColorName;
}

export function DetailRow({
  label,
  caption,
  value,
  strong,
  valueColor = 'heading',
}: DetailRowProps): ReactElement {
  return (
    <Row accessible gap="lg" align="flex-start">
      <Column grow>
        <Text variant={strong ? 'section' : 'body'} color={strong ? 'heading' : 'textSecondary'}>
          {label}
        </Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </Column>
      {typeof value === 'string' ? (
        <Text
          variant={strong ? 'section' : 'body'}
          weight={strong ? 'bold' : 'medium'}
          color={valueColor}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      ) : (
        value
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
