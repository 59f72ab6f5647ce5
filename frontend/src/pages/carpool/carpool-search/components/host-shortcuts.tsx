import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';

import { Card, Column, IconTile, Row, Text } from '@/components';
import { t } from '@/i18n';
import { storedRideDraft } from '@/store/ride-draft-store';
import { useStoredValue } from '@/store/stored-value';
import { useStyles } from '../carpool-search.style';

const SHORTCUTS = [
  { screen: 'OfferRide', words: 'offer', icon: CarFront, tone: 'dropOff' },
  { screen: 'OfferedRides', words: 'offered', icon: ListChecks, tone: 'info' },
] as const;

export function HostShortcuts(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const hasDraft = useStoredValue(storedRideDraft) !== null;
  const hints = { offer: hasDraft ? 'draftHint' : 'offerHint', offered: 'offeredHint' } as const;
  return (
    <Row gap="md" align="stretch">
      {SHORTCUTS.map(({ screen, words, icon, tone }) => (
        <Card key={screen} onPress={() => navigation.navigate(screen)} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} />
          <Column>
            <Text variant="row">{t(`carpool.search.${words}`)}</Text>
            <Text variant="caption">{t(`carpool.search.${hints[words]}`)}</Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}
