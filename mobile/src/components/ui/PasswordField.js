import { useState } from "react";

import { t } from "../../utils/text";
import IconButton from "./IconButton";
import TextField from "./TextField";

export default function PasswordField({ label, isNew = false, ...field }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      label={label}
      icon="lock-closed-outline"
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={
        <IconButton
          bare
          label={t(shown ? "input.hidePassword" : "input.showPassword", {
            field: label.toLowerCase(),
          })}
          icon={shown ? "eye-off-outline" : "eye-outline"}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
