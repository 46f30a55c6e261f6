import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';
import { Divider } from './Card';
import { CardSegment } from './CardSegment';
import { layout } from './layout';
import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

/** The height of the smallest supported phone, which an empty state fills. */
const MIN_WINDOW_HEIGHT = 568;

export interface CardSection<Item> {
  key: string;
  header?: SectionHeaderProps;
  items: readonly Item[];
}

type Cell<Item> =
  | { type: 'header'; key: string; header: SectionHeaderProps }
  | { type: 'row'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface CardListProps<Item> {
  sections: readonly CardSection<Item>[];
  renderRow(item: Item): ReactElement;
  /** Identifies the active filter. The list scrolls to the top when it changes. */
  filterKey?: string;
  header?: ReactElement;
  footer?: ReactElement | null;
  emptyState?: ReactElement | null;
  onEndReached?(): void;
}

function createCells<Item extends { id: string }>(section: CardSection<Item>): Cell<Item>[] {
  const { key, header, items } = section;
  const rows = items.map<Cell<Item>>((item, index) => ({
    type: 'row',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header ? [{ type: 'header', key, header }, ...rows] : rows;
}

/** A virtualized list in which each section is one card with dividers. */
export function CardList<Item extends { id: string }>({
  sections,
  renderRow,
  filterKey,
  header,
  footer,
  emptyState,
  onEndReached,
}: CardListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const spareHeight = Math.max(0, useWindowDimensions().height - MIN_WINDOW_HEIGHT);
  const emptyStateOffset = header || isKeyboardVisible ? 0 : spareHeight / 3;
  const cells = useMemo(() => sections.flatMap(createCells), [sections]);
  const listRef = useRef<FlashListRef<Cell<Item>>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [filterKey]);

  const renderCell = useCallback(
    ({ item: cell }: { item: Cell<Item> }) =>
      cell.type === 'header' ? (
        <View style={layout.gutter}>
          <SectionHeader {...cell.header} />
        </View>
      ) : (
        <CardSegment isFirst={cell.isFirst} isLast={cell.isLast}>
          {renderRow(cell.item)}
          {!cell.isLast && <Divider />}
        </CardSegment>
      ),
    [renderRow],
  );

  return (
    <FlashList
      ref={listRef}
      data={cells}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={<View style={{ paddingTop: emptyStateOffset }}>{emptyState}</View>}
      onEndReached={onEndReached}
      // New calls are inserted at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xxl }}
    />
  );
}
