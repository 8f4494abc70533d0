import {
  getScreenOffset,
  projectCoordinate,
  unprojectPoint,
  type Point,
  type Size,
} from '@frostcall/mobile/src/components/maps/map-geometry';
import type { Coordinate, MapRegion, MapViewProps } from '@frostcall/mobile/src/device/maps';
import { mapColors } from '@frostcall/mobile/src/theme/map-colors';
import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { BaseMap } from './BaseMap';
import { toSvgPath } from './svg-path';

/** A pointer that moves less than this many points is a tap. */
const TAP_DISTANCE = 5;
const WHEEL_ZOOM_RATE = 0.002;
const MIN_LON_DELTA = 0.005;
const MAX_LON_DELTA = 180;

interface SvgMapProps extends Omit<MapViewProps, 'ref' | 'initialRegion'> {
  region: MapRegion;
  onCameraMove: (region: MapRegion) => void;
}

/** A map of state and county outlines that pans by dragging and zooms by wheel. */
export function SvgMap({
  region,
  mapStyle,
  polygons,
  markers,
  padding,
  isInteractive,
  onCameraMove,
  onPress,
  onRegionChange,
}: SvgMapProps): ReactElement {
  // Jest performs no layout, so its tests never draw the outlines or load their data.
  const [size, setSize] = useState<Size>();
  const { width, height } = size ?? { width: 0, height: 0 };
  const dragRef = useRef<{ start: Point; previous: Point }>(null);

  const colors = mapColors[mapStyle];
  const scale = width / region.lonDelta;
  const center = projectCoordinate(region);
  const origin = { x: width / 2, y: (height + padding.top - padding.bottom) / 2 };
  const getCoordinate = (offsetX: number, offsetY: number): Coordinate =>
    unprojectPoint({ x: center.x + offsetX / scale, y: center.y + offsetY / scale });

  const gestureProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }: GestureResponderEvent): void {
      const start = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      dragRef.current = { start, previous: start };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
      if (!dragRef.current) return;
      const { previous } = dragRef.current;
      dragRef.current.previous = { x: pageX, y: pageY };
      onCameraMove({ ...region, ...getCoordinate(previous.x - pageX, previous.y - pageY) });
    },
    onResponderRelease({ nativeEvent }: GestureResponderEvent): void {
      if (!dragRef.current) return;
      const { start, previous } = dragRef.current;
      if (Math.hypot(previous.x - start.x, previous.y - start.y) > TAP_DISTANCE) {
        onRegionChange?.(region);
      } else {
        onPress?.(
          getCoordinate(nativeEvent.locationX - origin.x, nativeEvent.locationY - origin.y),
        );
      }
    },
  };
  const wheelProps = {
    onWheel({ deltaY }: { deltaY: number }): void {
      const zoomedDelta = region.lonDelta * Math.exp(deltaY * WHEEL_ZOOM_RATE);
      const lonDelta = Math.max(MIN_LON_DELTA, Math.min(MAX_LON_DELTA, zoomedDelta));
      const latDelta = (region.latDelta * lonDelta) / region.lonDelta;
      onCameraMove({ ...region, latDelta, lonDelta });
      onRegionChange?.({ ...region, latDelta, lonDelta });
    },
  };

  return (
    <View
      {...(isInteractive && wheelProps)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[StyleSheet.absoluteFill, styles.map, { backgroundColor: colors.water }]}
    >
      {size && (
        <Svg aria-hidden width={width} height={height}>
          <G
            transform={`translate(${origin.x - center.x * scale} ${origin.y - center.y * scale}) scale(${scale})`}
          >
            <BaseMap colors={colors} scale={scale} />
            {polygons.map(polygon => (
              <Path
                key={polygon.id}
                testID="storm-area"
                d={toSvgPath(polygon.geometry.coordinates.flat())}
                fill={polygon.fillColor}
                fillRule="evenodd"
                stroke={polygon.strokeColor}
                strokeWidth={polygon.strokeWidth / scale}
                strokeLinejoin="round"
              />
            ))}
          </G>
        </Svg>
      )}
      {isInteractive && <View {...gestureProps} style={StyleSheet.absoluteFill} />}
      {markers.map(marker => {
        const offset = getScreenOffset(marker.coordinate, region, width);
        return (
          <Pressable
            key={marker.id}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.label}
            onPress={marker.onPress}
            style={{
              position: 'absolute',
              left: origin.x + offset.x - marker.width / 2,
              top: origin.y + offset.y - marker.anchorY,
              width: marker.width,
              height: marker.height,
              zIndex: marker.zIndex,
            }}
          >
            {marker.content}
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', userSelect: 'none' } });
