import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/theme-context';
import { radius } from '../../theme/tokens';

/** One row of a virtualized list that looks like a `ListGroup`. */
export function GroupedItem({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    overflow: 'hidden',
  },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
