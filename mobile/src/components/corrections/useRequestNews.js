import { CORRECTION_STATUS, shiftDay } from "@oag/rules";

import { ownRequests } from "../../store/corrections";
import { useResource } from "../../store/reads";

const NEWS_DAYS = 7;

const changedAt = ({ history }) => history.at(-1).at;

/** `all` of the operator's requests, and as `news` those pending or changed in the last week. */
export function useRequestNews(today) {
  const all = useResource(ownRequests).data?.items ?? [];
  const since = shiftDay(today, -NEWS_DAYS);
  const news = all
    .filter((each) => each.status === CORRECTION_STATUS.PENDING || changedAt(each) >= since)
    .sort((a, b) => Date.parse(changedAt(b)) - Date.parse(changedAt(a)));
  return { all, news };
}
