import { FlashList } from "@shopify/flash-list";

import GuardedCell from "./GuardedCell";

// By default FlashList holds its place when rows arrive on top, which would hide a new one.
const SHOW_NEW_ROWS = { disabled: true };

const idOf = ({ id }) => id;

/** A FlashList of records with ids. It recycles its rows, so they must hold no state. */
export default function CardList(list) {
  return (
    <FlashList
      keyExtractor={idOf}
      CellRendererComponent={GuardedCell}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      {...list}
    />
  );
}
