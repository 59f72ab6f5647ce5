import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRideSeries } from '@/api/hosting';
import { Card } from '@/components';
import { EndingSeries } from '@/features/hosting/ending-series';
import { RequestGroup } from '@/features/hosting/request-group';
import { useRequestGroups } from '@/features/hosting/use-request-groups';
import { useStyles } from '../offered-rides.style';

/** Heads the list with the questions that are about more than one ride. */
export function WaitingForHost(): ReactElement {
  const styles = useStyles();
  const groups = useRequestGroups();
  const ending = useRideSeries().data?.filter(({ isAboutToEnd }) => isAboutToEnd);
  return (
    <>
      {ending?.map((series) => (
        <View key={series.id} style={styles.card}>
          <EndingSeries series={series} />
        </View>
      ))}
      {groups.map((requests) => (
        <Card key={requests[0].passengerId} variant="large" style={styles.card}>
          <RequestGroup requests={requests} />
        </Card>
      ))}
    </>
  );
}
