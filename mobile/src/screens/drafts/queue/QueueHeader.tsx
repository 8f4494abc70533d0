import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroTitle } from '../../../components/common/HeroScreen';
import { Icon } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { WeatherStatusLine } from '../../../components/weather/WeatherStatusLine';
import { createThemedStyles } from '../../../theme/theme-context';
import { radius, sizes, spacing } from '../../../theme/tokens';

export function QueueHeader(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const label = t('drafts.newMessage.title');
  return (
    <>
      <HeroTitle
        title={t('common.tabs.Drafts')}
        subtitle={t('drafts.queue.subtitle')}
        action={
          <Touchable
            aria-label={label}
            hitSlop={5}
            onPress={() => navigation.navigate('NewMessage')}
            style={styles.button}
          >
            <Icon name="plus" size={18} color="headerStart" />
            <Text
              variant="secondary"
              weight="semibold"
              color="headerStart"
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </Touchable>
        }
      />
      <WeatherStatusLine />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: sizes.chip,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.onHeader,
  },
}));
