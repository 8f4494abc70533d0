import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { FocusedStatusBar } from '../../components/common/FocusedStatusBar';
import { HeroScreen, HeroTitle } from '../../components/common/HeroScreen';
import { QueryPlaceholder } from '../../components/common/QueryStates';
import { useDevice } from '../../device/device-context';
import { useCachedMap, useCachedSites } from '../../hooks/useCachedQueries';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useAppSelector } from '../../store/hooks';
import { selectIsLead } from '../../store/session-slice';
import { ThemeContext } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { GlobeIntro } from './globe/GlobeIntro';
import { getCurrentContent } from './map-content';
import { SiteList } from './SiteList';
import { SiteMap } from './SiteMap';
import { MAP_THEMES, useMapStyle } from './useMapTheme';

function NoSites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLead = useAppSelector(selectIsLead);
  const addSite = (): void => navigation.navigate('SiteEdit');
  return (
    <EmptyState
      title={t('map.noSites.title')}
      message={t(isLead ? 'map.noSites.leadMessage' : 'map.noSites.employeeMessage')}
      action={isLead ? { label: t('map.noSites.add'), icon: 'plus', onPress: addSite } : undefined}
    />
  );
}

export function MapScreen(): ReactElement {
  const { t } = useTranslation();
  const { isAvailable } = useDevice().maps;
  const mapTheme = MAP_THEMES[useMapStyle()];
  const isOnline = useIsOnline();
  const isMotionReduced = useReduceMotion();
  // A tab stays mounted until sign-out, so the intro plays once per session.
  const [isIntroFinished, setIsIntroFinished] = useState(false);

  const sitesQuery = useCachedSites();
  const mapQuery = useCachedMap();
  const sites = sitesQuery.data;
  const nowSeconds = Math.floor(useNow().getTime() / 1000);
  const content = useMemo(
    () => mapQuery.data && getCurrentContent(mapQuery.data, new Date(nowSeconds * 1000)),
    [mapQuery.data, nowSeconds],
  );

  const hasMap = isAvailable && sites !== undefined && sites.length > 0;
  const isMapLoading = isAvailable && !sites && isOnline && !sitesQuery.error;
  const isIntroVisible = !isIntroFinished && !isMotionReduced && (hasMap || isMapLoading);

  function renderWithoutMap(): ReactElement {
    if (sites?.length && content) {
      return <SiteList sites={sites} alerts={content.alerts} query={mapQuery} />;
    }
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {sites?.length === 0 ? (
          <NoSites />
        ) : (
          <QueryPlaceholder query={sites ? mapQuery : sitesQuery} />
        )}
      </ScrollView>
    );
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden={isIntroVisible} style={styles.screen}>
        {hasMap ? (
          <ThemeContext value={mapTheme}>
            <FocusedStatusBar isOnDarkBackground={mapTheme.isDark || isIntroVisible} />
            <SiteMap sites={sites} content={content} query={mapQuery} />
          </ThemeContext>
        ) : (
          <HeroScreen header={<HeroTitle title={t('map.title')} />}>
            {renderWithoutMap()}
          </HeroScreen>
        )}
      </View>
      {isIntroVisible && <GlobeIntro sites={sites} onFinish={() => setIsIntroFinished(true)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  placeholder: { flexGrow: 1, padding: spacing.base },
});
