import { useState } from "react";

import { t } from "../../utils/text";
import IconButton from "../ui/IconButton";
import AccountPanel from "./AccountPanel";

export default function AccountMenu() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton label={t("account.menu")} icon="menu" onPress={() => setOpen(true)} />
      {open && <AccountPanel onClose={() => setOpen(false)} />}
    </>
  );
}
