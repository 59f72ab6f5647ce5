import type { ReactElement, ReactNode } from 'react';

import { Column, Text } from '@/components';
import { useStyles } from './sign-in.style';

interface StepHeadingProps {
  title: string;
  subtitle: string;
  above?: ReactNode;
}

export function StepHeading({ title, subtitle, above }: StepHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="lg" style={styles.heading}>
      {above}
      <Column gap="xs">
        <Text role="heading" variant="hero" color="onHero">
          {title}
        </Text>
        <Text color="onHero">{subtitle}</Text>
      </Column>
    </Column>
  );
}
