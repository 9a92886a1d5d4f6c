import { ActivityIndicator, StyleSheet } from "react-native";

import { space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { t } from "../../utils/text";

export default function Spinner() {
  return (
    <ActivityIndicator
      accessible
      // Phones drop an aria-label here.
      accessibilityLabel={t("common.loading")}
      size="large"
      color={palette.navy}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
