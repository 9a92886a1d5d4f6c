import { ActivityIndicator, StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import Button from "../ui/Button";
import Notice from "../ui/Notice";

/** Follows a list that has more rows than are loaded. */
export default function ListFooter({ fetch, onLoadMore }) {
  const online = useOnline();
  let content = <ActivityIndicator aria-label="Loading more complaints" color={palette.navy} />;
  if (!online || (fetch?.error && fetch.kind === "refresh")) {
    content = <Text style={textStyles.secondary}>Older complaints need a connection.</Text>;
  } else if (fetch?.error) {
    content = (
      <Notice text={`Could not load more. ${fetch.error.explanation}`}>
        <Button small look="soft" label="Try again" onPress={onLoadMore} />
      </Notice>
    );
  }
  return <View style={styles.footer}>{content}</View>;
}

const styles = StyleSheet.create({
  footer: { padding: space.gutter },
});
