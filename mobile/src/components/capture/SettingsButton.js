import { FIXABLE_IN_SETTINGS } from "../../constants/evidence";
import { openSettings } from "../../device/settings";
import { t } from "../../utils/text";
import Button from "../ui/Button";

/** Renders nothing unless settings can mend `problem` and can be opened. */
export default function SettingsButton({ problem, style }) {
  if (!openSettings || !FIXABLE_IN_SETTINGS.includes(problem)) return null;
  return (
    <Button
      small
      look="soft"
      icon="settings-outline"
      label={t("capture.openSettings")}
      style={style}
      onPress={() => openSettings(problem)}
    />
  );
}
