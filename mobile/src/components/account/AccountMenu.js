import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN_WIDTH, space } from "../../constants/metrics";
import { palette } from "../../constants/palette";
import { surfaces } from "../../constants/surfaces";
import { textStyles } from "../../constants/textStyles";
import { signOut, useSession } from "../../store/session";
import Button from "../ui/Button";
import IconButton from "../ui/IconButton";

export default function AccountMenu() {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const user = useSession((state) => state.user);
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  function changePassword() {
    close();
    navigation.navigate("ChangePassword");
  }

  return (
    <>
      <IconButton label="Menu" icon="menu" onPress={() => setOpen(true)} />
      <Modal
        transparent
        statusBarTranslucent
        visible={open}
        aria-label="Menu"
        onRequestClose={close}
      >
        <Pressable role="button" aria-label="Close menu" onPress={close} style={styles.scrim} />
        <View style={[styles.column, { paddingTop: insets.top + space.md }]}>
          <View style={styles.menu}>
            <Text style={textStyles.cardTitle}>{user?.name}</Text>
            <Text style={textStyles.caption}>{user?.employeeCode}</Text>
            <Button
              small
              look="soft"
              icon="key-outline"
              label="Change Password"
              onPress={changePassword}
            />
            <Button small look="quiet" icon="log-out-outline" label="Sign out" onPress={signOut} />
          </View>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim, inset: 0, position: "absolute" },
  column: {
    alignItems: "flex-end",
    alignSelf: "center",
    maxWidth: COLUMN_WIDTH,
    paddingHorizontal: space.gutter,
    pointerEvents: "box-none",
    width: "100%",
  },
  menu: { ...surfaces.outlined, maxWidth: "100%", minWidth: 240 },
});
