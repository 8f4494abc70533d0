import type { PropsWithChildren, ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, spacing } from '../../theme/tokens';
import { getItemKey, type CardItem } from './map-content';
import { MapCard } from './MapCard';

/** How much narrower each of several cards is, so that the next one shows at the edge. */
const PEEK_WIDTH = 20;
/** The share of the window's height above which a card scrolls, as with very large text. */
const MAX_HEIGHT_RATIO = 0.36;

function CardFrame({ width, children }: PropsWithChildren<{ width?: number }>): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO;
  return (
    <View style={[styles.frame, { width, maxHeight }]}>
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
    </View>
  );
}

export function SingleCard({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={styles.singleCard}>
      <CardFrame>{children}</CardFrame>
    </View>
  );
}

export function CardPager({ items }: { items: CardItem[] }): ReactElement {
  const { width } = useWindowDimensions();
  const cardWidth = width - 2 * spacing.base - (items.length > 1 ? PEEK_WIDTH : 0);
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) => (
        <CardFrame width={cardWidth}>
          <MapCard item={item} />
        </CardFrame>
      )}
      initialNumToRender={3}
      windowSize={5}
      snapToInterval={cardWidth + spacing.sm}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, overflow: 'hidden' },
  singleCard: { marginHorizontal: spacing.base },
  content: { paddingHorizontal: spacing.base, gap: spacing.sm, alignItems: 'flex-end' },
});
