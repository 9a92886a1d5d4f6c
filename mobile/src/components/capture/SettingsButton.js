import { FIXABLE_IN_SETTINGS } from "../../constants/evidence";
import { openSettings } from "../../device/settings";
import Button from "../ui/Button";

/** Renders nothing unless settings can mend `problem` and can be opened. */
export default function SettingsButton({ problem }) {
  if (!openSettings || !FIXABLE_IN_SETTINGS.includes(problem)) return null;
  return (
    <Button
      small
      look="soft"
      icon="settings-outline"
      label="Open settings"
      onPress={() => openSettings(problem)}
    />
  );
}
