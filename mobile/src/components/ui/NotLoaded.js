import { tones } from "../../constants/palette";
import { useOnline } from "../../store/connection";
import { t } from "../../utils/text";
import Placard from "./Placard";
import RetryButton from "./RetryButton";
import Spinner from "./Spinner";

/** Stands in for something until it first arrives: loading, offline or failed. */
export default function NotLoaded({ error, onRetry }) {
  if (!useOnline()) {
    return (
      <Placard
        icon="cloud-offline-outline"
        tone={tones.slate}
        title={t("load.offline")}
        detail={t("load.connect")}
      />
    );
  }
  if (!error) return <Spinner />;
  return (
    <Placard
      icon="alert-circle-outline"
      tone={tones.red}
      title={t("load.failed")}
      detail={t(error.explanation)}
    >
      <RetryButton onPress={onRetry} />
    </Placard>
  );
}
