import { useState } from "react";

import { t } from "../../utils/text";
import IconButton from "./IconButton";

/** Busy until `onRefresh` resolves: on a slow signal, each further tap would only start it again. */
export default function RefreshButton({ onRefresh }) {
  const [busy, setBusy] = useState(false);

  async function refresh() {
    if (busy) return;
    setBusy(true);
    await onRefresh();
    setBusy(false);
  }

  return <IconButton label={t("common.refresh")} icon="refresh" busy={busy} onPress={refresh} />;
}
