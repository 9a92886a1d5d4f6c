import { FILTER_WANTS_RESOLVED } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { loadMore } from "../../store/complaintLists";
import { chooseStatus, reachBackTo } from "../../store/filters";
import HomePage from "../account/HomePage";
import Button from "../ui/Button";
import ChoiceChips from "../ui/ChoiceChips";
import NotLoaded from "../ui/NotLoaded";
import Placard from "../ui/Placard";
import StaleNotice from "../ui/StaleNotice";
import ComplaintCard from "./ComplaintCard";
import ListFooter from "./ListFooter";
import RangeControls from "./RangeControls";
import { useComplaintList } from "./useComplaintList";

// By default FlashList holds its place when rows arrive on top, which would hide a new complaint.
const SHOW_NEW_ROWS = { disabled: true };

const keyOf = (complaint) => complaint.id;

/** Either role's page of complaints. The first of `filters` is chosen at the start. */
export default function ComplaintList({ title, filters, forSupervisor = false }) {
  const { navigate } = useNavigation();
  const { key, query, today, isDefaultRange, list, fetch, pull } = useComplaintList(
    filters[0].value,
  );
  const error = fetch?.kind === "refresh" ? fetch.error : null;

  const renderCard = useCallback(
    ({ item }) => (
      <ComplaintCard complaint={item} forSupervisor={forSupervisor} onOpen={navigate} />
    ),
    [forSupervisor, navigate],
  );

  function showOlderUnresolved() {
    chooseStatus(filters.find(({ value }) => FILTER_WANTS_RESOLVED[value] === false).value);
    reachBackTo(list.olderUnresolvedAt, today);
  }

  const controls = (
    <View style={styles.controls}>
      <RangeControls range={query} today={today} isDefault={isDefaultRange} />
      <ChoiceChips label="Show" options={filters} value={query.status} onChoose={chooseStatus} />
      {list?.olderUnresolved > 0 && (
        <Button
          small
          look="attention"
          icon="time-outline"
          label={`${list.olderUnresolved} older unresolved`}
          onPress={showOlderUnresolved}
        />
      )}
    </View>
  );

  const nothing = list ? (
    list.complete && (
      <Placard
        icon="file-tray-outline"
        title="No complaints in this period"
        detail="Change the dates or the filter to see others."
      />
    )
  ) : (
    <NotLoaded what="complaints" error={error} onRetry={pull.onRefresh} />
  );

  return (
    <HomePage title={title} onRefresh={pull.onRefresh}>
      {list && (
        <StaleNotice
          fetchedAt={list.fetchedAt}
          error={error}
          onRetry={pull.onRefresh}
          style={styles.banner}
        />
      )}
      <FlashList
        testID="complaint-list"
        data={list?.items}
        keyExtractor={keyOf}
        renderItem={renderCard}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        ListHeaderComponent={controls}
        ListEmptyComponent={nothing || null}
        ListFooterComponent={
          list && !list.complete ? (
            <ListFooter fetch={fetch} onLoadMore={() => loadMore(key)} />
          ) : null
        }
        onEndReached={() => loadMore(key)}
        onEndReachedThreshold={1}
        {...pull}
      />
    </HomePage>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.md, padding: space.gutter },
  banner: { borderRadius: 0, paddingHorizontal: space.gutter },
});
