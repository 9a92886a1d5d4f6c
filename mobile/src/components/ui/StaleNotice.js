import { useOnline } from "../../store/connection";
import { formatDateTime } from "../../utils/format";
import Button from "./Button";
import Notice from "./Notice";

/** Says that what is shown comes from the cache, why, and how old it is. */
export default function StaleNotice({ fetchedAt, error, onRetry, style }) {
  const age = `Last updated ${formatDateTime(fetchedAt)}.`;
  if (!useOnline()) return <Notice look="offline" style={style} text={`You are offline. ${age}`} />;
  if (!error) return null;
  return (
    <Notice look="warning" style={style} text={`${error.explanation.replace(/\.$/, "")}. ${age}`}>
      <Button small look="soft" label="Try again" onPress={onRetry} />
    </Notice>
  );
}
