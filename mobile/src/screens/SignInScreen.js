import { signInProblems } from "@oag/rules";
import { useRef } from "react";
import { Keyboard, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "../components/ui/Button";
import Icon from "../components/ui/Icon";
import KeyboardSafeView from "../components/ui/KeyboardSafeView";
import Notice from "../components/ui/Notice";
import PasswordField from "../components/ui/PasswordField";
import Scroller from "../components/ui/Scroller";
import TextField from "../components/ui/TextField";
import { useForm } from "../components/ui/useForm";
import { space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";
import { signIn, useSession } from "../store/session";

const EMPTY = { employeeCode: "", password: "" };

export default function SignInScreen() {
  const insets = useSafeAreaInsets();
  const notice = useSession((state) => state.notice);
  const form = useForm({ initial: EMPTY, check: signInProblems, send: signIn });
  const scroller = useRef(null);
  const password = useRef(null);

  // The button is at the end of the page.
  const keepButtonInSight = () => Keyboard.isVisible() && scroller.current.scrollToEnd();

  return (
    <KeyboardSafeView style={surfaces.navy}>
      <Scroller
        ref={scroller}
        role="main"
        testID="sign-in-page"
        onLayout={keepButtonInSight}
        onContentSizeChange={keepButtonInSight}
        contentStyle={[
          styles.page,
          { paddingTop: insets.top + space.xl, paddingBottom: insets.bottom + space.gutter },
        ]}
      >
        <View style={styles.brand}>
          <View style={surfaces.disc(76, palette.card)}>
            <Icon name="location" color={palette.navy} size={38} />
          </View>
          <Text role="heading" aria-level={1} style={styles.title}>
            Operator Attendance
          </Text>
          <Text style={styles.subtitle}>Attendance and workplace complaints</Text>
        </View>

        <View style={surfaces.card}>
          <View>
            <Text style={textStyles.title}>Welcome</Text>
            <Text style={textStyles.secondary}>Sign in with your work account</Text>
          </View>
          <TextField
            label="Employee ID"
            icon="id-card-outline"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            nextRef={password}
            {...form.field("employeeCode")}
          />
          <PasswordField
            ref={password}
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field("password")}
          />
          <Notice text={form.message ?? notice} />
          <Button label="Sign in" busy={form.busy} onPress={form.submit} />
          <Text style={[textStyles.caption, styles.centred]}>
            Forgotten your password? Your administrator can reset it.
          </Text>
        </View>
      </Scroller>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, justifyContent: "center" },
  brand: { alignItems: "center", gap: space.sm },
  centred: { textAlign: "center" },
  title: { color: palette.onNavy, fontSize: 24, fontWeight: "800", textAlign: "center" },
  subtitle: { color: palette.onNavySoft, fontSize: 14, textAlign: "center" },
});
