import { useOnline } from "../../store/connection";
import { t } from "../../utils/text";
import Notice from "./Notice";

/** Says why a form cannot be sent while there is no network. */
export default function OfflineNotice() {
  return useOnline() ? null : <Notice look="offline" text={t("load.connectToSend")} />;
}
