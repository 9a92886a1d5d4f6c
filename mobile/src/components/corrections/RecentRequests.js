import { useNavigation } from "@react-navigation/native";

import { t } from "../../utils/text";
import LinkRow from "../ui/LinkRow";
import Section from "../ui/Section";
import CorrectionCard from "./CorrectionCard";
import { useRequestNews } from "./useRequestNews";

const SHOWN = 3;

/** The operator's requests that are pending, or were decided in the week up to `today`. */
export default function RecentRequests({ today }) {
  const { navigate } = useNavigation();
  const { all, news } = useRequestNews(today);
  if (all.length === 0) return null;
  const shown = news.slice(0, SHOWN);

  return (
    <Section title={t("request.mine")}>
      {shown.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
      {shown.length < all.length && (
        <LinkRow
          icon="file-tray-full-outline"
          label={t("request.seeAll")}
          onPress={() => navigate("MyRequests")}
        />
      )}
    </Section>
  );
}
