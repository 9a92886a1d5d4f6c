import { useSession } from "../../store/session";
import { labelOf } from "../../utils/text";
import Page from "../ui/Page";
import AccountMenu from "./AccountMenu";

/** A tab's screen: tagged with the role, and with the account menu. */
export default function HomePage({ children, ...page }) {
  const role = useSession((state) => state.user?.role);
  return (
    <Page aboveTabs tag={labelOf("role", role)} menu={<AccountMenu />} {...page}>
      {children}
    </Page>
  );
}
