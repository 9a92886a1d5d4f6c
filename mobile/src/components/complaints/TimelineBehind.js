import { useOnline } from "../../store/connection";
import { t } from "../../utils/text";
import Notice from "../ui/Notice";
import RetryButton from "../ui/RetryButton";
import Spinner from "../ui/Spinner";

/** Stands for the events that have happened and are not yet on the phone. */
export default function TimelineBehind({ error, onRetry }) {
  const text = t("timeline.behind");
  if (!useOnline()) return <Notice look="offline" text={text} detail={t("load.connect")} />;
  if (!error) return <Spinner />;
  return (
    <Notice look="warning" text={text} detail={t(error.explanation)}>
      <RetryButton onPress={onRetry} />
    </Notice>
  );
}
