import CorrectionCard from "../../components/corrections/CorrectionCard";
import List from "../../components/ui/List";
import Page from "../../components/ui/Page";
import { ownRequests } from "../../store/corrections";
import { useResource } from "../../store/reads";
import { t } from "../../utils/text";

export default function MyRequestsScreen({ navigation }) {
  const resource = useResource(ownRequests);
  return (
    <Page
      tag={t("tab.attendance")}
      title={t("request.mine")}
      onBack={() => navigation.goBack()}
      onRefresh={resource.pull.onRefresh}
    >
      <List
        resource={resource}
        renderItem={(correction) => <CorrectionCard correction={correction} />}
        empty={{
          icon: "file-tray-outline",
          title: t("request.none"),
          detail: t("request.noneDetail"),
        }}
      />
    </Page>
  );
}
