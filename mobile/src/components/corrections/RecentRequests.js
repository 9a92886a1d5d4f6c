import { CORRECTION_STATUS, shiftDay } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";

import { ownRequests } from "../../store/corrections";
import { useResource } from "../../store/reads";
import { t } from "../../utils/text";
import LinkRow from "../ui/LinkRow";
import Section from "../ui/Section";
import CorrectionCard from "./CorrectionCard";

const SHOWN = 3;
const NEWS_DAYS = 7;

const changedAt = ({ history }) => history.at(-1).at;

/** The operator's requests that are pending, or were decided in the week up to `today`. */
export default function RecentRequests({ today }) {
  const { navigate } = useNavigation();
  const all = useResource(ownRequests).data?.items ?? [];
  if (all.length === 0) return null;

  const since = shiftDay(today, -NEWS_DAYS);
  const news = all
    .filter((each) => each.status === CORRECTION_STATUS.PENDING || changedAt(each) >= since)
    .sort((a, b) => Date.parse(changedAt(b)) - Date.parse(changedAt(a)))
    .slice(0, SHOWN);

  return (
    <Section title={t("request.mine")}>
      {news.map((correction) => (
        <CorrectionCard key={correction.id} correction={correction} />
      ))}
      {news.length < all.length && (
        <LinkRow
          icon="file-tray-full-outline"
          label={t("request.seeAll")}
          onPress={() => navigate("MyRequests")}
        />
      )}
    </Section>
  );
}
