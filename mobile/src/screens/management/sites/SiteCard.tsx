import { DEFAULT_EVENT_TYPES, type Site, type WeatherRule } from '@frostcall/contract';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Divider } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { spacing } from '../../../theme/tokens';
import { listStyles } from '../list-styles';

function formatRuleSummary({ autoDraft, eventTypes, minSeverity }: WeatherRule): string {
  if (!autoDraft) return t('sites.rule.autoDraftOff');
  return t('sites.rule.summary', {
    events: DEFAULT_EVENT_TYPES.every(name => eventTypes.includes(name))
      ? t('sites.rule.allEvents')
      : t('sites.rule.eventCount', { count: eventTypes.length }),
    severity: t(`common.severity.${minSeverity}`),
  });
}

function RuleRow({ site, rule }: { site: Site; rule: WeatherRule }): ReactElement {
  const navigation = useNavigation();
  const summary = formatRuleSummary(rule);
  return (
    <ListRow
      aria-label={t('sites.rule.openLabel', { name: site.name, summary })}
      leading={
        <IconTile
          icon={rule.autoDraft ? 'weather-snowy-heavy' : 'pause'}
          tone={rule.autoDraft ? 'neutral' : 'warning'}
        />
      }
      title={t('sites.rule.title')}
      subtitle={summary}
      onPress={() => navigation.navigate('RuleEdit', { siteId: site.id })}
    />
  );
}

export function SiteCard({ site }: { site: Site }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card hasPadding={false} style={styles.card}>
      <Touchable
        style={listStyles.row}
        onPress={() => navigation.navigate('SiteEdit', { siteId: site.id })}
      >
        <IconTile icon={site.isHub ? 'warehouse' : 'map-marker-outline'} />
        <View style={listStyles.rowText}>
          <Text variant="cardTitle">{site.name}</Text>
          <View style={styles.details}>
            {site.isHub && <Badge label={t('sites.hub')} tone="primary" />}
            <Text variant="caption" color="caption" numberOfLines={2}>
              {site.timeZone ? site.zoneCodes.join(' · ') : t('sites.zonesPending')}
            </Text>
          </View>
        </View>
        <Icon name="chevron-right" size={20} />
      </Touchable>
      {site.rule && (
        <>
          <Divider />
          <RuleRow site={site} rule={site.rule} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
