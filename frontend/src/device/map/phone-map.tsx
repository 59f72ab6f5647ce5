import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';

import { useTheme } from '@/theme';
import type { MapSurfaceProps } from '../device';
import { createMap } from './create-map';
import { CarMarker, DemandMarkers, NearbyCarMarkers, StopMarkers, UserMarker } from './markers';
import { PulseOverlay } from './pulse-overlay';
import { toLatLng } from './to-native';
import { useCamera } from './use-camera';

const DASHES = [2, 8];

/** Uses Google Maps on Android and Apple Maps on iOS, only to draw the map. */
function NativeMap(props: MapSurfaceProps): ReactElement {
  const { stops = [], route, pulseAt, userPosition, car, nearbyCars = [], interactive } = props;
  const { demand = [] } = props;
  const { colors, isDark } = useTheme();
  const map = useRef<MapView>(null);
  const camera = useCamera(map, props);
  const [isMoving, setIsMoving] = useState(false);
  const line = useMemo(() => route?.map(toLatLng) ?? [], [route]);
  // On Android, a child added before another takes its place in the library's list, and the other
  // can never be removed. So all are added afresh, in order, whenever one comes or goes.
  const contents = [
    line.length > 1,
    Boolean(props.dashedLine),
    Boolean(userPosition),
    ...stops.map(({ kind, isSmall }) => `${kind} ${isSmall}`),
    ...demand.map(({ kind, riders }) => `${kind} ${riders}`),
  ].join();

  return (
    <View style={StyleSheet.absoluteFill} onLayout={camera.onLayout} onTouchStart={camera.onTouch}>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        initialRegion={camera.initialRegion}
        mapPadding={camera.mapPadding}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsIndoors={false}
        onMapReady={camera.onMapReady}
        onRegionChangeStart={() => setIsMoving(true)}
        onRegionChangeComplete={() => {
          setIsMoving(false);
          camera.onRest();
        }}
      >
        <Fragment key={contents}>
          {line.length > 1 && (
            <Polyline
              coordinates={line}
              strokeColor={colors.route}
              strokeWidth={5}
              lineJoin="round"
            />
          )}
          {props.dashedLine && (
            <Polyline
              coordinates={props.dashedLine.map(toLatLng)}
              strokeColor={colors.text}
              strokeWidth={3}
              lineDashPattern={DASHES}
            />
          )}
          <DemandMarkers demand={demand} />
          {userPosition && <UserMarker position={userPosition} />}
          <StopMarkers stops={stops} />
          {car && <CarMarker feed={car} />}
          <NearbyCarMarkers cars={nearbyCars} />
        </Fragment>
      </MapView>
      {pulseAt && camera.isReady && !isMoving && <PulseOverlay map={map} at={pulseAt} />}
    </View>
  );
}

/** Android reads a map's light or dark style only when the map is created. */
function NativeMapForTheme(props: MapSurfaceProps): ReactElement {
  return <NativeMap key={useTheme().isDark ? 'dark' : 'light'} {...props} />;
}

export const PhoneMap = createMap(NativeMapForTheme);
