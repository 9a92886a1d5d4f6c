import { StyleSheet, Text, View } from "react-native";

import { space } from "../../constants/metrics";
import { textStyles } from "../../constants/textStyles";
import { useOnline } from "../../store/connection";
import { t } from "../../utils/text";
import Notice from "./Notice";
import RetryButton from "./RetryButton";
import Spinner from "./Spinner";

/** Follows a list that has more rows than are loaded. */
export default function ListEnd({ error, load, isStale }) {
  const online = useOnline();
  if (online && !isStale && !error) return <Spinner />;
  return (
    <View style={styles.end}>
      {online && error ? (
        <Notice text={t(error.explanation)}>
          <RetryButton onPress={load} />
        </Notice>
      ) : (
        <Text style={textStyles.secondary}>{t("load.connectForMore")}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { padding: space.gutter },
});
