import { GOOGLE_MAPS_API_KEY } from '@env';
import {
  Fragment,
  memo,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polygon, PROVIDER_GOOGLE } from 'react-native-maps';
import type { MapMarker, MapPolygon, Maps, MapViewProps } from '../device/maps';
import { googleMapStyles } from '../theme/google-map-styles';
import {
  fromLatLng,
  fromNativeRegion,
  toLatLng,
  toNativePolygons,
  toNativeRegion,
} from './map-conversions';

const hasGoogleKey = Boolean(GOOGLE_MAPS_API_KEY);
/** Long enough for a marker's text and icon to be laid out and drawn. */
const MARKER_TRACKING_DURATION_MS = 600;

function NativeMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { width, height, anchorY, appearanceKey } = marker;
  // Google Maps redraws a tracked marker's bitmap on every frame, so tracking follows a change only.
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnAppearanceKey(appearanceKey),
      MARKER_TRACKING_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setDrawnAppearanceKey(undefined);
    };
  }, [appearanceKey]);

  return (
    <Marker
      accessibilityLabel={marker.label}
      coordinate={toLatLng(marker.coordinate)}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.content}
      </View>
    </Marker>
  );
}

const NativePolygons = memo(function NativePolygons({
  geometry,
  ...props
}: Omit<MapPolygon, 'id'> & { zIndex: number }): ReactElement[] {
  const polygons = useMemo(() => toNativePolygons(geometry), [geometry]);
  return polygons.map((polygon, index) => <Polygon key={index} {...polygon} {...props} />);
});

function MapView({
  ref,
  initialRegion,
  mapStyle,
  polygons,
  markers,
  padding,
  isInteractive,
  onPress,
  onRegionChange,
}: MapViewProps): ReactElement {
  const nativeRef = useRef<NativeMapView>(null);
  // The native view ignores camera commands until it is ready, so the latest region is shown then.
  const latestRegionRef = useRef(initialRegion);
  useImperativeHandle(ref, () => ({
    showRegion(region, durationMs) {
      latestRegionRef.current = region;
      nativeRef.current?.animateToRegion(toNativeRegion(region), durationMs);
    },
  }));

  return (
    <NativeMapView
      ref={nativeRef}
      style={StyleSheet.absoluteFill}
      provider={hasGoogleKey ? PROVIDER_GOOGLE : undefined}
      mapType={hasGoogleKey ? 'standard' : 'mutedStandard'}
      customMapStyle={googleMapStyles[mapStyle]}
      userInterfaceStyle={mapStyle === 'dark' ? 'dark' : 'light'}
      initialRegion={toNativeRegion(initialRegion)}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      paddingAdjustmentBehavior="never"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      // Marker layout assumes that north is up.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsPointsOfInterests={false}
      onMapReady={() =>
        nativeRef.current?.animateToRegion(toNativeRegion(latestRegionRef.current), 0)
      }
      onRegionChangeComplete={region => onRegionChange?.(fromNativeRegion(region))}
      // Polygons have no press handler: Apple Maps would ignore their holes and their order.
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') onPress?.(fromLatLng(nativeEvent.coordinate));
      }}
    >
      {/* Apple Maps stacks polygons in the order of mounting, so a new order remounts them all. */}
      <Fragment key={polygons.map(polygon => polygon.id).join()}>
        {polygons.map(({ id, ...polygon }, index) => (
          <NativePolygons key={id} {...polygon} zIndex={index} />
        ))}
      </Fragment>
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
    </NativeMapView>
  );
}

export const maps: Maps = { isAvailable: hasGoogleKey || Platform.OS === 'ios', MapView };
