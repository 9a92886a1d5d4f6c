import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { useLanguage } from "../../utils/text";
import ListCell from "./ListCell";
import ListEnd from "./ListEnd";
import NotLoaded from "./NotLoaded";
import Placard from "./Placard";
import StaleNotice from "./StaleNotice";

// By default FlashList holds its place when rows arrive on top, which would hide them.
const SHOW_NEW_ROWS = { disabled: true };

const idOf = (item) => item.id;

/**
 * What `useResource` gave, as a list in all its states. `empty` is a Placard's props, and a new
 * `topKey` scrolls to the top. Rows are recycled, so they must keep no state.
 */
export default function List({
  resource: { data, error, fetchedAt, pull, more },
  items = data?.items,
  renderItem,
  keyOf = idOf,
  header,
  empty,
  topKey,
  ...flashList
}) {
  const list = useRef(null);
  const language = useLanguage();

  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false, skipFirstItemOffset: true });
  }, [topKey]);

  const hasMore = data?.complete === false;
  const whenLoaded = hasMore ? null : <Placard {...empty} />;

  return (
    <>
      {data && (
        <StaleNotice
          fetchedAt={fetchedAt}
          error={error}
          onRetry={pull.onRefresh}
          style={styles.banner}
        />
      )}
      <FlashList
        ref={list}
        data={items}
        extraData={language}
        keyExtractor={keyOf}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<View style={header ? styles.header : styles.top}>{header}</View>}
        ListEmptyComponent={
          data ? whenLoaded : <NotLoaded error={error} onRetry={pull.onRefresh} />
        }
        ListFooterComponent={hasMore ? <ListEnd {...more} isStale={Boolean(error)} /> : null}
        onEndReached={hasMore ? more.load : undefined}
        onEndReachedThreshold={1}
        refreshing={pull.refreshing}
        onRefresh={pull.onRefresh}
        {...flashList}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: space.gutter },
  header: { gap: space.md, padding: space.gutter },
  top: { height: space.gutter },
  row: { paddingBottom: space.md, paddingHorizontal: space.gutter },
});
