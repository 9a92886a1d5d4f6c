import { Component } from "react";
import { StyleSheet, View } from "react-native";

import { palette, tones } from "../../constants/palette";
import { reportCrash } from "../../device/crashReports";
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
          title="Something went wrong"
          detail="Everything that was confirmed is safe on the server."
        >
          <Button label="Carry on" onPress={this.carryOn} style={styles.button} />
          <Button label="Sign out" look="quiet" onPress={this.giveUp} style={styles.button} />
        </Placard>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  screen: { backgroundColor: palette.screen, flex: 1, justifyContent: "center" },
  button: { alignSelf: "stretch" },
});
