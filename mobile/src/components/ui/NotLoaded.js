import { ActivityIndicator, StyleSheet } from "react-native";

import { space } from "../../constants/metrics";
import { palette, tones } from "../../constants/palette";
import { useOnline } from "../../store/connection";
import Button from "./Button";
import Placard from "./Placard";

/** Stands in for `what` until it first arrives: loading, offline or failed. */
export default function NotLoaded({ what, error, onRetry }) {
  if (!useOnline()) {
    return (
      <Placard
        icon="cloud-offline-outline"
        tone={tones.slate}
        title="You are offline"
        detail={`Connect to see ${what}.`}
      />
    );
  }
  if (!error) {
    return (
      <ActivityIndicator
        aria-label={`Loading ${what}`}
        size="large"
        color={palette.navy}
        style={styles.spinner}
      />
    );
  }
  return (
    <Placard
      icon="alert-circle-outline"
      tone={tones.red}
      title={`Could not load ${what}`}
      detail={error.explanation}
    >
      <Button small look="soft" icon="refresh" label="Try again" onPress={onRetry} />
    </Placard>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
