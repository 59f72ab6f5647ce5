import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { t } from '@/i18n';
import { useTheme } from '@/theme';
import { Row } from './row';
import { Text } from './text';

interface RatingLabelProps {
  /** Zero or null means that nobody has rated the person yet, and is shown as "New". */
  rating: number | null;
  count?: number;
}

export function RatingLabel({ rating, count }: RatingLabelProps): ReactElement {
  const { colors } = useTheme();
  const shown = rating ? rating.toFixed(1) : t('common.notRated');
  return (
    <Row accessible aria-label={rating ? t('common.rated', { rating: shown }) : shown} gap="xs">
      <Star size={14} color={colors.star} fill={colors.star} />
      <Text variant="label">{shown}</Text>
      {count ? <Text variant="caption">{`(${count})`}</Text> : null}
    </Row>
  );
}
