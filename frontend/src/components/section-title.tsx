import type { ReactElement } from 'react';
import { makeStyles } from '@/theme';
import { Button, type Action } from './button';
import { Row } from './row';
import { Text } from './text';

export function SectionTitle({ title, action }: { title: string; action?: Action }): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="quiet" size="small" style={styles.action} {...action} />}
    </Row>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  title: { flex: 1 },
  action: { paddingHorizontal: spacing.sm, marginRight: -spacing.sm, marginVertical: -10 },
}));
