import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../device/device-context';
import type { MapViewHandle } from '../../device/maps';
import { createThemedStyles, useTheme } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { Notice } from '../common/Notice';
import { buildMarker } from './build-marker';
import { findCoordinateProblem } from './coverage';
import { fitRegion } from './map-geometry';

const MAP_SIZE = { width: 358, height: 168 };
const NO_PADDING = { top: 0, bottom: 0 };
/** Shows the nearest state lines and coasts. */
const MARGIN_DEGREES = 5;
/** Shows which continent a misplaced pin is on. */
const OUTSIDE_MARGIN_DEGREES = 150;

interface SitePreviewMapProps {
  lat: number;
  lon: number;
  name: string;
  isHub: boolean;
}

/** A site's pin on a small fixed map, with a warning when the pin is far from the United States. */
export function SitePreviewMap({ lat, lon, name, isHub }: SitePreviewMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAvailable, MapView } = useDevice().maps;
  const mapStyle = useTheme().isDark ? 'dark' : 'icy_blue';
  const mapRef = useRef<MapViewHandle>(null);

  const problem = findCoordinateProblem({ lat, lon });
  const region = useMemo(
    () => fitRegion([{ lat, lon }], MAP_SIZE, problem ? OUTSIDE_MARGIN_DEGREES : MARGIN_DEGREES),
    [lat, lon, problem],
  );
  useEffect(() => mapRef.current?.showRegion(region, 0), [region]);

  const label = name.trim() || t('map.preview.unnamedSite');
  const marker = buildMarker(
    { id: 'site', coordinate: { lat, lon }, label },
    { kind: isHub ? 'hub' : 'site', label },
    mapStyle,
  );

  return (
    <View style={styles.container}>
      {problem && (
        <Notice
          tone="warning"
          icon="map-marker-alert-outline"
          title={t('map.preview.outsideTitle')}
          message={t(`map.preview.${problem}Message`, { lat: -lat, lon: -lon })}
        />
      )}
      {isAvailable && (
        <View
          accessible
          role="img"
          aria-label={t('map.preview.label', { name: label })}
          style={styles.map}
        >
          <MapView
            ref={mapRef}
            initialRegion={region}
            mapStyle={mapStyle}
            polygons={[]}
            markers={[marker]}
            padding={NO_PADDING}
            isInteractive={false}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  map: {
    height: MAP_SIZE.height,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.muted,
    overflow: 'hidden',
    // The form scrolls when a drag starts on the map.
    pointerEvents: 'none',
  },
}));
