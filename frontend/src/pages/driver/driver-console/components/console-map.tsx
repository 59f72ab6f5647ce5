import type { ReactElement } from 'react';

import type { MapProps } from '@/device/device';
import { DemandMap } from '@/features/driver/demand-map';
import { useNearbyDemand } from '@/features/driver/use-nearby-demand';

/** The map follows the car by itself, so that the console is not redrawn for each position. */
export function ConsoleMap({ padding }: Pick<MapProps, 'padding'>): ReactElement {
  const { position, demand } = useNearbyDemand();
  return <DemandMap position={position} demand={demand} areasInView={2} padding={padding} />;
}
