import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, space } from "../../constants/metrics";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { signOut, useSession } from "../../store/session";
import { hasUnsentWork } from "../../store/unsentWork";
import { t } from "../../utils/text";
import Button from "../ui/Button";
import LanguageChooser from "../ui/LanguageChooser";
import Notice from "../ui/Notice";
import Overlay from "../ui/Overlay";

export default function AccountPanel({ onClose }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useSession((state) => state.user);
  const [isAsking, setAsking] = useState(false);

  function changePassword() {
    onClose();
    navigation.navigate("ChangePassword");
  }

  const choices = (
    <>
      <LanguageChooser />
      <Button
        small
        look="soft"
        icon="key-outline"
        label={t("password.change")}
        onPress={changePassword}
      />
      <Button
        small
        look="quiet"
        icon="log-out-outline"
        label={t("common.signOut")}
        onPress={() => (hasUnsentWork() ? setAsking(true) : signOut())}
      />
    </>
  );

  const question = (
    <>
      <Notice look="warning" text={t("account.unsentWork")} />
      <Button small look="danger" label={t("account.signOutAnyway")} onPress={signOut} />
      <Button small look="quiet" label={t("common.cancel")} onPress={onClose} />
    </>
  );

  return (
    <Overlay key={isAsking} label={t("account.menu")} onClose={onClose}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.md },
        ]}
      >
        <ScrollView style={styles.frame} contentContainerStyle={surfaces.outlined}>
          <View>
            <Text style={textStyles.cardTitle}>{user?.name}</Text>
            <Text style={textStyles.caption}>{user?.employeeCode}</Text>
          </View>
          {isAsking ? question : choices}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: "flex-end",
    alignSelf: "center",
    maxHeight: "100%",
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.gutter,
    pointerEvents: "box-none",
    width: "100%",
  },
  frame: { flexGrow: 0, maxWidth: "100%", width: 300 },
});
