import { ROLE } from "@oag/rules";

import { useSession } from "../../store/session";
import Page from "../ui/Page";
import AccountMenu from "./AccountMenu";

/** A top-level screen: tagged with the role, and with the account menu. */
export default function HomePage(page) {
  const role = useSession((state) => state.user?.role);
  return <Page tag={role} menu={<AccountMenu />} aboveTabs={role === ROLE.OPERATOR} {...page} />;
}
