import { useCallback, useEffect, useRef, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo, type ScrollViewProps } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { PAGE_CONTENT } from '../../../components/column';
import { FormScroll } from '../../../components/FormScroll';
import { ListCell } from '../../../components/ListCell';
import type { RowSection } from '../../../rules/form/formReview';
import { SPACE } from '../../../theme';
import { useEditor, useForm, useView } from './editorContext';
import { LogFigures } from './LogFigures';

export type RowProps = { rowId: string; number: number };

type Props = {
  section: RowSection;
  RowCard: ComponentType<RowProps>;
  above?: ReactNode;
  empty: ReactElement;
  below?: ReactNode;
};

const SCROLL_RETRY_MS = 50;

const formScroll = (props: ScrollViewProps): ReactElement<ScrollViewProps> => <FormScroll {...props} />;
const ownId = (rowId: string): string => rowId;

/** A section's rows, virtualised. It knows only their ids, so typing in a row does not draw the list again. */
export function RowList({ section, RowCard, above, empty, below }: Props): ReactElement {
  const { view } = useEditor();
  const rowIds = useForm(useShallow((form) => form[section].map((row) => row.id)));
  const wantedIndex = useView(({ wantedRowId }) => (wantedRowId && rowIds ? rowIds.indexOf(wantedRowId) : -1));
  const list = useRef<FlatList<string>>(null);
  const arrived = useRef(false);

  useEffect(() => {
    if (wantedIndex < 0) return;
    // A far row has no position until the rows before it are drawn, so each failed try scrolls nearer.
    const timer = setInterval(() => {
      arrived.current = true;
      list.current?.scrollToIndex({ index: wantedIndex, viewOffset: SPACE.md, animated: false });
      if (arrived.current) view.setState({ wantedRowId: undefined });
    }, SCROLL_RETRY_MS);
    return () => clearInterval(timer);
  }, [wantedIndex, view]);

  const drawRow = useCallback(
    ({ item, index }: ListRenderItemInfo<string>) => (
      <View style={styles.row}>
        <RowCard rowId={item} number={index + 1} />
      </View>
    ),
    [RowCard],
  );

  return (
    <FlatList
      ref={list}
      data={rowIds}
      CellRendererComponent={ListCell}
      keyExtractor={ownId}
      renderItem={drawRow}
      renderScrollComponent={formScroll}
      contentContainerStyle={styles.content}
      // Android takes the cursor out of a field that is clipped.
      removeClippedSubviews={false}
      windowSize={9}
      onScrollToIndexFailed={({ index, averageItemLength }) => {
        arrived.current = false;
        list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      }}
      ListHeaderComponent={
        <View style={styles.above}>
          <LogFigures />
          {above}
        </View>
      }
      ListEmptyComponent={<View style={styles.row}>{empty}</View>}
      ListFooterComponent={<View style={styles.below}>{below}</View>}
    />
  );
}

const styles = StyleSheet.create({
  // The list's own measuring does not count gaps.
  content: { ...PAGE_CONTENT, gap: 0 },
  above: { gap: SPACE.md, paddingBottom: SPACE.md },
  row: { paddingBottom: SPACE.sm },
  below: { gap: SPACE.sm, paddingTop: SPACE.xs },
});
