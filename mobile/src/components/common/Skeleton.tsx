import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';

/** Card shapes that stand in for content during the first load. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={[styles.bar, { width: '28%', height: 22 }]} />
          <View style={[styles.bar, { width: '86%' }]} />
          <View style={[styles.bar, { width: '56%' }]} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: spacing.md },
  bar: { height: 16, borderRadius: 11, backgroundColor: colors.border },
}));
