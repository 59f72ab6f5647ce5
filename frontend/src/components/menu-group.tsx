import { Children, isValidElement, Fragment, type ReactElement, type ReactNode } from 'react';
import { makeStyles } from '@/theme';
import { Card } from './card';
import { Column } from './column';
import { Divider } from './divider';
import { Text } from './text';

/** Puts rows in one card, with dividers between them. */
export function MenuGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column gap="sm">
      {title ? (
        <Text
          role="heading"
          variant="label"
          weight="semibold"
          color="textSecondary"
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.line} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  title: { paddingHorizontal: spacing.xs },
  line: { marginLeft: spacing.lg, backgroundColor: colors.border },
}));
