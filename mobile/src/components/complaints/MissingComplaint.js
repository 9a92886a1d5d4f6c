import { t } from "../../utils/text";
import Notice from "../ui/Notice";
import NotLoaded from "../ui/NotLoaded";
import UnsentWords from "./UnsentWords";

/** Stands in for a complaint that has left its supervisor, or has not loaded. */
export default function MissingComplaint({ id, isGone, error, onRetry }) {
  if (!isGone) return <NotLoaded error={error} onRetry={onRetry} />;
  return (
    <>
      <Notice look="warning" text={t("detail.handedOver")} />
      <UnsentWords id={id} />
    </>
  );
}
