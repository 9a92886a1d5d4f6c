import { useSession } from "../../store/session";
import { labelOf } from "../../utils/text";
import LeftSubmissions from "../submissions/LeftSubmissions";
import Page from "../ui/Page";
import AccountMenu from "./AccountMenu";

/** A tab's screen: tagged with the role, and with the account menu. */
export default function HomePage({ children, ...page }) {
  const role = useSession((state) => state.user?.role);
  return (
    <Page aboveTabs tag={labelOf("role", role)} menu={<AccountMenu />} {...page}>
      <LeftSubmissions />
      {children}
    </Page>
  );
}
