import { getSeverityRank, type Severity } from '@frostcall/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/theme-context';
import { Badge } from '../common/Badge';

const BAR_HEIGHTS = [4, 6, 9, 11];

/** Severity as a word, a four-bar meter and a colour. */
export function SeverityBadge({ severity }: { severity: Severity }): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones[severity].text;
  const rank = getSeverityRank(severity);
  const meter = (
    <View style={styles.meter}>
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          style={[styles.bar, { height, backgroundColor, opacity: index < rank ? 1 : 0.25 }]}
        />
      ))}
    </View>
  );
  return <Badge tone={severity} label={t(`common.severity.${severity}`)} leading={meter} />;
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 1 },
  bar: { width: 3, borderRadius: 1 },
});
