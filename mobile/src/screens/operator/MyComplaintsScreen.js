import ComplaintList from "../../components/complaints/ComplaintList";
import { LIST } from "../../store/filters";
import { t } from "../../utils/text";

export default function MyComplaintsScreen() {
  return <ComplaintList list={LIST.OWN} title={t("tab.myComplaints")} />;
}
