import { SEARCH_MAX } from "@oag/rules";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import TemporaryPasswordLink from "../../components/account/TemporaryPasswordLink";
import ComplaintList from "../../components/complaints/ComplaintList";
import SearchBox from "../../components/ui/SearchBox";
import { space } from "../../constants/metrics";
import { LIST } from "../../store/filters";
import { t } from "../../utils/text";

const TYPING_PAUSE_MS = 300;

export default function SupervisorDashboardScreen() {
  // Null while the search box is closed.
  const [typed, setTyped] = useState(null);
  const [search, setSearch] = useState("");
  const isOpen = typed !== null;

  useEffect(() => {
    const timer = setTimeout(setSearch, typed ? TYPING_PAUSE_MS : 0, typed ?? "");
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <ComplaintList
      list={LIST.DASHBOARD}
      title={t("tab.dashboard")}
      search={search}
      action={{
        label: t(isOpen ? "filter.closeSearch" : "common.search"),
        icon: isOpen ? "close" : "search",
        onPress: () => setTyped(isOpen ? null : ""),
      }}
      above={
        isOpen && (
          <View style={styles.search}>
            <SearchBox
              autoFocus
              label={t("filter.search")}
              maxLength={SEARCH_MAX}
              value={typed}
              onChangeText={setTyped}
            />
          </View>
        )
      }
      lead={!isOpen && <TemporaryPasswordLink />}
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
