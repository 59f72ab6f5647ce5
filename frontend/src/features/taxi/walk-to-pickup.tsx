import { distanceM, meetingPoint, type LatLon, type Place, type Quote } from '@humraah/contract';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState, type ReactElement } from 'react';

import { Button, Column, Icon, Sheet, Text, Touchable } from '@/components';
import { device } from '@/device/current';
import { openDirections } from '@/features/tracking/open-directions';
import { t } from '@/i18n';
import { formatDistance } from '@/i18n/format';
import { makeStyles } from '@/theme';

/** A rider who is nearer than this can see the car stop. */
const FEW_STEPS_M = 30;

type Walk = readonly [pickup: Place, roadside: LatLon];

/** Returns the walk from a pickup to where its car stops, if that is more than a few steps. */
export function findWalk({
  stops: [pickup],
  roadsidePoints: [roadside],
}: Pick<Quote, 'stops' | 'roadsidePoints'>): Walk | undefined {
  if (!pickup) return undefined;
  const walk: Walk = [pickup, meetingPoint(pickup, roadside)];
  return distanceM(...walk) > FEW_STEPS_M ? walk : undefined;
}

/** Says how far the rider has to walk, and opens a close-up map of the way. */
export function WalkToPickup({ walk }: { walk: Walk }): ReactElement {
  const styles = useStyles();
  const { Map } = device();
  const [isOpen, setIsOpen] = useState(false);
  const [pickup, roadside] = walk;
  const distance = formatDistance(distanceM(pickup, roadside));

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.row}>
        <Icon icon={Footprints} size={20} />
        <Column grow>
          <Text weight="medium">{t('roadside.walk', { distance })}</Text>
        </Column>
        <Text weight="semibold" color="primary">
          {t('roadside.show')}
        </Text>
      </Touchable>
      <Sheet
        visible={isOpen}
        title={t('roadside.title')}
        subtitle={t('roadside.why', { distance, place: pickup.label })}
        onClose={() => setIsOpen(false)}
      >
        <Map
          accessibilityLabel={t('roadside.map')}
          stops={[
            { ...pickup, kind: 'pickup', isSmall: true },
            { ...roadside, kind: 'pickup' },
          ]}
          dashedLine={walk}
          fitTo={walk}
          interactive={false}
          style={styles.map}
        />
        <Button
          label={t('roadside.directions')}
          icon={Navigation}
          variant="secondary"
          onPress={() => void openDirections(roadside, 'walking')}
        />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touch,
    // The row is as tall as a thumb needs, but takes only the room of its text.
    marginVertical: -spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  map: { height: 260, flexGrow: 0, borderRadius: radii.md },
}));
