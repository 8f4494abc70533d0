import { severitySchema, type Severity } from '@frostcall/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge } from '../../components/alerts/SeverityBadge';
import { BottomSheet } from '../../components/common/BottomSheet';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { SectionTitle } from '../../components/common/ListGroup';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useIsLargeText } from '../../components/common/useIsLargeText';
import { Pin } from '../../components/maps/Pin';
import { AREA_FILL_ALPHA, mapColors } from '../../theme/map-colors';
import { spacing } from '../../theme/tokens';
import type { StormArea } from './map-content';
import { CONTROL_MAX_FONT_SCALE, FloatingSurface } from './MapControls';
import { useMapStyle } from './useMapTheme';

const SEVERITIES = [...severitySchema.options].reverse();
const PIN_KINDS = ['hub', 'site', 'group'] as const;
const SAMPLE_GROUP_SIZE = 5;

function Swatch({ severity, size }: { severity: Severity; size: number }): ReactElement {
  const borderColor = mapColors[useMapStyle()].areas[severity];
  const backgroundColor = borderColor + AREA_FILL_ALPHA;
  return (
    <View style={[styles.swatch, { width: size, height: size, borderColor, backgroundColor }]} />
  );
}

/** Names the colours that are on the map, and opens the full legend. */
export function Legend({ areas }: { areas: StormArea[] }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const closeSheet = (): void => setIsOpen(false);
  const drawnSeverities = SEVERITIES.filter(severity =>
    areas.some(area => area.severity === severity),
  );
  const textProps = {
    variant: 'caption',
    weight: 'medium',
    color: 'secondary',
    maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE,
  } as const;

  return (
    <>
      <FloatingSurface style={styles.surface}>
        <Touchable
          aria-label={t('map.legend.open')}
          hitSlop={9}
          onPress={() => setIsOpen(true)}
          style={styles.summary}
        >
          {drawnSeverities.map(severity => (
            <View key={severity} style={styles.summaryEntry}>
              <Swatch severity={severity} size={12} />
              <Text {...textProps}>{t(`common.severity.${severity}`)}</Text>
            </View>
          ))}
          <View style={styles.summaryEntry}>
            <Icon name="information-outline" size={16} />
            {drawnSeverities.length === 0 && <Text {...textProps}>{t('map.legend.title')}</Text>}
          </View>
        </Touchable>
      </FloatingSurface>

      <BottomSheet
        isVisible={isOpen}
        onClose={closeSheet}
        title={t('map.legend.title')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <SectionTitle>{t('map.legend.areas')}</SectionTitle>
        <View style={styles.severityGrid}>
          {SEVERITIES.map(severity => (
            <View key={severity} style={[styles.row, { width: isLargeText ? '100%' : '50%' }]}>
              <Swatch severity={severity} size={24} />
              <SeverityBadge severity={severity} />
            </View>
          ))}
        </View>
        <Text variant="secondary" color="secondary">
          {t('map.legend.areasNote')}
        </Text>
        <SectionTitle>{t('map.legend.pins')}</SectionTitle>
        <View>
          {PIN_KINDS.map(kind => (
            <View key={kind} style={styles.row}>
              <View aria-hidden>
                <Pin kind={kind} siteCount={kind === 'group' ? SAMPLE_GROUP_SIZE : 1} />
              </View>
              <Text style={styles.rowText}>{t(`map.legend.${kind}`)}</Text>
            </View>
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { alignSelf: 'flex-start', borderRadius: spacing.base },
  summary: {
    paddingHorizontal: 10,
    paddingVertical: 7,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: spacing.xs,
  },
  summaryEntry: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { borderRadius: spacing.xs, borderWidth: 1.5 },
  severityGrid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
});
