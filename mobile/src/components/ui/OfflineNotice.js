import { useOnline } from "../../store/connection";
import Notice from "./Notice";

/** Says why `action` is blocked while there is no network. */
export default function OfflineNotice({ action }) {
  return useOnline() ? null : (
    <Notice look="offline" text={`You are offline. Connect to ${action}.`} />
  );
}
