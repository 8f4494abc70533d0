import type { ChannelType } from '@frostcall/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { IconTile } from '../common/Avatar';
import { Text } from '../common/Text';
import { CHANNEL_ICONS, summarizeTarget } from './channel-display';

interface ChannelHeadingProps {
  type: ChannelType;
  /** Null for a deleted channel. */
  target: string | null;
  trailing?: ReactNode;
}

export function ChannelHeading({ type, target, trailing }: ChannelHeadingProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconTile icon={CHANNEL_ICONS[type]} />
      <View accessible style={styles.text}>
        <Text weight="semibold">{t(`channels.type.${type}`)}</Text>
        <Text variant="caption" color="caption" numberOfLines={1} ellipsizeMode="middle">
          {target === null ? t('delivery.deletedChannel') : summarizeTarget(type, target)}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
