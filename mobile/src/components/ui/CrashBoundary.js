import { Component } from "react";
import { StyleSheet, View } from "react-native";

import { palette, tones } from "../../constants/palette";
import { reportCrash } from "../../device/crashReports";
import { t } from "../../utils/text";
import Button from "./Button";
import Placard from "./Placard";

/** `onGiveUp` is the way out when carrying on only fails again. */
export default class CrashBoundary extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error) {
    reportCrash(`${error?.name} while drawing a screen`, error);
  }

  carryOn = () => this.setState({ crashed: false });

  giveUp = () => {
    this.props.onGiveUp();
    this.carryOn();
  };

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.screen}>
        <Placard
          icon="alert-circle-outline"
          tone={tones.red}
          title={t("crash.title")}
          detail={t("crash.detail")}
        >
          <Button label={t("crash.carryOn")} onPress={this.carryOn} style={styles.button} />
          <Button
            label={t("common.signOut")}
            look="quiet"
            onPress={this.giveUp}
            style={styles.button}
          />
        </Placard>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.screen, flex: 1, justifyContent: "center" },
  button: { alignSelf: "stretch" },
});
