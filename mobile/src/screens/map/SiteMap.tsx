import type { Site } from '@frostcall/contract';
import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StaleDataNotice, type QueryState } from '../../components/common/QueryStates';
import { isInsideArea } from '../../components/maps/map-geometry';
import { useDevice } from '../../device/device-context';
import type { Coordinate } from '../../device/maps';
import { createThemedStyles } from '../../theme/theme-context';
import { radius, spacing } from '../../theme/tokens';
import { CardPager, SingleCard } from './CardPager';
import { layOutPins, type PinLayout } from './lay-out-pins';
import { Legend } from './Legend';
import {
  getItemKey,
  listCardItems,
  listHighlightedAreaIds,
  type CurrentContent,
  type Selection,
} from './map-content';
import { buildAreaPolygon, buildSiteMarker, buildUserMarker } from './map-overlays';
import { NoAlertsCard, PendingAlertsCard } from './MapCard';
import { CenterOnMeButton, FitSitesButton, StyleToggle } from './MapControls';
import { useMapCamera } from './useMapCamera';
import { useMapStyle } from './useMapTheme';
import { useUserPosition } from './useUserPosition';

/** The style toggle and the legend. */
const TOP_CONTROLS_HEIGHT = 104;
/** A card with a one-line title. */
const MIN_CARD_HEIGHT = 116;
/** Left free when fitting, half on each side, so that no pin starts under "Center on me". */
const FIT_CLEARANCE = 110;
const MIN_FIT_HEIGHT = 120;

interface SiteMapProps {
  /** At least one. */
  sites: Site[];
  /** Undefined until the alerts have loaded. */
  content: CurrentContent | undefined;
  query: QueryState;
}

export function SiteMap({ sites, content, query }: SiteMapProps): ReactElement {
  const { MapView } = useDevice().maps;
  const styles = useStyles();
  const mapStyle = useMapStyle();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const [selection, setSelection] = useState<Selection>(null);
  // The padding only grows, because each change moves the camera.
  const [maxCardHeight, setMaxCardHeight] = useState(MIN_CARD_HEIGHT);

  const padding = { top: insets.top + TOP_CONTROLS_HEIGHT, bottom: maxCardHeight + spacing.md };
  const { width } = windowSize;
  const mapHeight = windowSize.height - useBottomTabBarHeight();
  const fitHeight = mapHeight - padding.top - padding.bottom - FIT_CLEARANCE;
  const camera = useMapCamera(sites, { width, height: Math.max(fitHeight, MIN_FIT_HEIGHT) });
  const { position, isLocating, locateUser } = useUserPosition(coordinate =>
    camera.fitCoordinates([coordinate], 'user'),
  );
  const pins = useMemo(
    () => layOutPins(sites, camera.region, { width, height: mapHeight }),
    [sites, camera.region, width, mapHeight],
  );

  const areas = content?.areas ?? [];
  const items = content ? listCardItems(selection, sites, content) : [];
  const selectedIds = new Set(selection?.ids);
  const highlightedAreaIds = new Set(listHighlightedAreaIds(selection, areas));

  function selectPin(pin: PinLayout): void {
    setSelection({ type: 'sites', ids: pin.sites.map(site => site.id) });
    if (pin.sites.length > 1) camera.fitCoordinates(pin.sites, 'group');
  }

  function selectAreas(coordinate: Coordinate): void {
    const pressedAreas = areas.filter(area => isInsideArea(coordinate, area.geometry));
    setSelection({ type: 'areas', ids: pressedAreas.map(area => area.id) });
  }

  function showAllSites(): void {
    setSelection(null);
    camera.fitCoordinates(sites, 'allSites');
  }

  const siteMarkers = pins.map(pin =>
    buildSiteMarker(pin, mapStyle, selectedIds.has(pin.site.id), () => selectPin(pin)),
  );

  return (
    <View style={styles.screen}>
      <MapView
        ref={camera.mapRef}
        initialRegion={camera.initialRegion}
        mapStyle={mapStyle}
        polygons={areas.map(area =>
          buildAreaPolygon(area, mapStyle, highlightedAreaIds.has(area.id)),
        )}
        markers={position ? [...siteMarkers, buildUserMarker(position, mapStyle)] : siteMarkers}
        padding={padding}
        isInteractive
        onPress={selectAreas}
        onRegionChange={camera.setRegion}
      />

      <View style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
        <View style={styles.controlRow}>
          <StyleToggle />
          <FitSitesButton onPress={showAllSites} />
        </View>
        <Legend areas={areas} />
        <View style={styles.notice}>
          <StaleDataNotice query={query} />
        </View>
      </View>

      <View style={styles.bottom}>
        <CenterOnMeButton isLocating={isLocating} onPress={() => void locateUser()} />
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setMaxCardHeight(height => Math.max(height, layout.height))
          }
        >
          {items[0] ? (
            // A new first card, such as a more severe alert, resets the scroll position.
            <CardPager key={getItemKey(items[0])} items={items} />
          ) : (
            <SingleCard>
              {content ? <NoAlertsCard /> : <PendingAlertsCard query={query} />}
            </SingleCard>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ floatingShadow }) => ({
  screen: { flex: 1, justifyContent: 'space-between' },
  top: { paddingHorizontal: spacing.base, gap: spacing.sm, pointerEvents: 'box-none' },
  controlRow: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottom: { paddingBottom: spacing.md, gap: spacing.md, pointerEvents: 'box-none' },
  notice: { borderRadius: radius.control, boxShadow: floatingShadow },
}));
