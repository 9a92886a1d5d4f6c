import { Text } from "react-native";

import { textStyles } from "../../constants/textStyles";
import { onPhoneClock } from "../../utils/format";
import { t } from "../../utils/text";

/** Names the site's clock, if the phone's did not read `localAt` at the instant `at`. */
export default function SiteClockNote({ at, localAt, timeZone }) {
  if (!localAt || onPhoneClock(at) === localAt) return null;
  return <Text style={textStyles.caption}>{t("format.siteClock", { zone: timeZone })}</Text>;
}
