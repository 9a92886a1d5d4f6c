import { useRef } from "react";
import { Keyboard, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSignInForm } from "../components/account/useSignInForm";
import SubmissionStatus from "../components/submissions/SubmissionStatus";
import Button from "../components/ui/Button";
import Checkbox from "../components/ui/Checkbox";
import Icon from "../components/ui/Icon";
import KeyboardSafeView from "../components/ui/KeyboardSafeView";
import LanguageChooser from "../components/ui/LanguageChooser";
import Notice from "../components/ui/Notice";
import PasswordField from "../components/ui/PasswordField";
import Scroller from "../components/ui/Scroller";
import TextField from "../components/ui/TextField";
import { space } from "../constants/metrics";
import { palette } from "../constants/palette";
import { surfaces } from "../constants/surfaces";
import { textStyles } from "../constants/textStyles";
import { t } from "../utils/text";

// Below this, a full-size heading would push the button and its errors out of sight.
const SHORT_WINDOW = 700;

export default function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isShort = useWindowDimensions().height < SHORT_WINDOW;
  const form = useSignInForm();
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
          isShort && styles.shortPage,
          { paddingTop: insets.top + space.gutter, paddingBottom: insets.bottom + space.gutter },
        ]}
      >
        <View style={styles.brand}>
          <View style={surfaces.disc(isShort ? 48 : 76, palette.card)}>
            <Icon name="location" color={palette.navy} size={isShort ? 26 : 38} />
          </View>
          <Text role="heading" aria-level={1} style={styles.title}>
            {t("signIn.appName")}
          </Text>
          {!isShort && <Text style={styles.subtitle}>{t("signIn.tagline")}</Text>}
        </View>

        <View style={surfaces.card}>
          <LanguageChooser />
          <TextField
            label={t("signIn.employeeCode")}
            icon="id-card-outline"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            nextRef={password}
            {...form.field("employeeCode")}
          />
          <PasswordField
            key={form.passwordKey}
            ref={password}
            label={t("signIn.password")}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
            {...form.field("password")}
          />
          {form.values.lasting !== null && (
            <Checkbox
              label={t("signIn.keep")}
              hint={t("signIn.keepHint")}
              checked={form.values.lasting}
              onChange={(lasting) => form.change({ lasting })}
            />
          )}
          <SubmissionStatus submission={form.status} />
          {form.status.slow && <Notice look="warning" text={t("signIn.slow")} />}
          <Button label={t("signIn.submit")} busy={form.busy} onPress={form.submit} />
          <Text style={[textStyles.caption, styles.centred]}>{t("signIn.forgotten")}</Text>
        </View>
      </Scroller>
    </KeyboardSafeView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, justifyContent: "center" },
  shortPage: { gap: space.md },
  brand: { alignItems: "center", gap: space.sm },
  centred: { textAlign: "center" },
  title: { color: palette.onNavy, fontSize: 24, fontWeight: "800", textAlign: "center" },
  subtitle: { color: palette.onNavySoft, fontSize: 14, textAlign: "center" },
});
