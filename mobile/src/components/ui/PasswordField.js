import { useState } from "react";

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
          label={`${shown ? "Hide" : "Show"} ${label.toLowerCase()}`}
          icon={shown ? "eye-off-outline" : "eye-outline"}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
