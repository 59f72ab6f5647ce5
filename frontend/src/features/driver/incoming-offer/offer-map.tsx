import { decodePolyline, type Offer } from '@humraah/contract';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOfferRoutes } from '@/api/driver';
import { RouteMap } from '@/features/places/route-map';
import { ownCar } from '@/features/tracking/engine/own-car';
import { useTheme } from '@/theme';
import { useStyles } from './incoming-offer.style';

/** The pins show at once. The dashed way to the pickup and the trip's line follow when they arrive. */
export function OfferMap({ offer }: { offer: Offer }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { radii } = useTheme();
  const { pickupPolyline, tripPolyline } = useOfferRoutes(offer.tripId) ?? {};
  const toPickup = useMemo(
    () => (pickupPolyline ? decodePolyline(pickupPolyline) : undefined),
    [pickupPolyline],
  );

  return (
    <RouteMap
      stops={offer.stops}
      polyline={tripPolyline}
      dashedLine={toPickup}
      car={ownCar}
      interactive={false}
      padding={{ top, bottom: radii.hero }}
      style={styles.map}
    />
  );
}
