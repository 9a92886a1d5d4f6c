import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import CrashBoundary from "./src/components/ui/CrashBoundary";
import ToastHost from "./src/components/ui/ToastHost";
import { COLUMN_WIDTH } from "./src/constants/metrics";
import { palette } from "./src/constants/palette";
import { watchBrowserBack } from "./src/device/browserBack";
import RoleRouter from "./src/navigation/RoleRouter";
import { trackConnection } from "./src/store/connection";
import { trackLanguage } from "./src/store/language";
import { trackOfflineShell } from "./src/store/offlineShell";
import { signOut, trackSession } from "./src/store/session";
import "./src/store/writes";

export default function App() {
  useEffect(() => watchBrowserBack(), []);
  useEffect(() => trackConnection(), []);
  useEffect(() => trackLanguage(), []);
  useEffect(() => trackOfflineShell(), []);
  useEffect(() => trackSession(), []);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.window}>
      <View style={styles.column}>
        <CrashBoundary onGiveUp={signOut}>
          <RoleRouter />
          <ToastHost />
        </CrashBoundary>
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: palette.backdrop },
  column: { alignSelf: "center", flex: 1, maxWidth: COLUMN_WIDTH, width: "100%" },
});
