import { decodePolyline, type ReportCase } from '@humraah/contract';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Text } from '@/components';
import { RouteMap } from '@/features/places/route-map';
import { t } from '@/i18n';
import { makeStyles } from '@/theme';

const MAP_HEIGHT = 160;

/**
 * Shows the quoted route above the driven one. Both maps frame the same area, so that they can be
 * compared.
 */
export function TripLines({ trip }: Pick<ReportCase, 'trip'>): ReactElement {
  const styles = useStyles();
  const { stops, polyline, drivenPolyline } = trip;
  const frame = useMemo(
    () => [...stops, ...decodePolyline(polyline), ...decodePolyline(drivenPolyline ?? '')],
    [stops, polyline, drivenPolyline],
  );

  function renderLine(label: string, line: string): ReactElement {
    return (
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <View style={styles.map}>
          <RouteMap stops={stops} polyline={line} fitTo={frame} height={MAP_HEIGHT} />
        </View>
      </Column>
    );
  }

  return (
    <>
      {renderLine(t('staff.report.line.quoted'), polyline)}
      {drivenPolyline ? (
        renderLine(t('staff.report.line.driven'), drivenPolyline)
      ) : (
        <Text variant="caption">{t('staff.report.line.none')}</Text>
      )}
    </>
  );
}

const useStyles = makeStyles(({ radii }) => ({
  map: { borderRadius: radii.md, overflow: 'hidden' },
}));
