import { useIsFocused } from "@react-navigation/native";

import HomePage from "../../components/account/HomePage";
import FilingForm from "../../components/complaints/FilingForm";
import { t } from "../../utils/text";

export default function NewComplaintScreen({ route }) {
  // A tab stays mounted. The form does not, so that another tab tells what became of a Submit.
  const isInFront = useIsFocused();
  return (
    <HomePage title={t("tab.newComplaint")}>
      {isInFront && <FilingForm params={route.params} />}
    </HomePage>
  );
}
