import { useOnline } from "../../store/connection";
import { formatDateTime } from "../../utils/format";
import { t } from "../../utils/text";
import IconButton from "./IconButton";
import Notice from "./Notice";

/** Says that what is shown comes from the cache, why, and how old it is. */
export default function StaleNotice({ fetchedAt, error, onRetry, style }) {
  const online = useOnline();
  if (online && !error) return null;
  return (
    <Notice
      look={online ? "warning" : "offline"}
      text={t(online ? error.explanation : "load.offline")}
      detail={t("load.lastUpdated", { when: formatDateTime(fetchedAt) })}
      trailing={
        online && <IconButton label={t("common.tryAgain")} icon="refresh" onPress={onRetry} />
      }
      style={style}
    />
  );
}
