import { shiftDay } from "@oag/rules";
import { useState } from "react";

import HomePage from "../../components/account/HomePage";
import PeriodStepper from "../../components/days/PeriodStepper";
import GroupTiles from "../../components/team/GroupTiles";
import MemberCard from "../../components/team/MemberCard";
import Button from "../../components/ui/Button";
import List from "../../components/ui/List";
import SearchBox from "../../components/ui/SearchBox";
import { teamDay } from "../../store/days";
import { useResource } from "../../store/reads";
import { formatShortDay } from "../../utils/format";
import { countGroups, findMembers } from "../../utils/team";
import { t } from "../../utils/text";

const userIdOf = ({ user }) => user.id;

export default function TeamScreen() {
  // With no date chosen, each person is on their own current day.
  const [date, setDate] = useState();
  const [chosenGroup, setGroup] = useState(null);
  const [search, setSearch] = useState("");
  const resource = useResource(teamDay, { date });
  const today = (resource.data ?? teamDay.get({}))?.today;
  const shownDate = date ?? today;

  const members = resource.data?.items ?? [];
  const counts = countGroups(members);
  // A group that has emptied has no tile by which to leave it.
  const group = counts.some((each) => each.group === chosenGroup) ? chosenGroup : null;

  const step = (count) => () => {
    const next = shiftDay(shownDate, count);
    setDate(next === today ? undefined : next);
  };

  const header = shownDate && (
    <>
      <PeriodStepper
        title={formatShortDay(shownDate)}
        caption={!date && t("common.today")}
        previousLabel={t("team.previousDay")}
        nextLabel={t("team.nextDay")}
        onPrevious={step(-1)}
        onNext={step(1)}
      />
      {date && <Button small look="soft" label={t("team.backToToday")} onPress={() => setDate()} />}
      <GroupTiles counts={counts} chosen={group} onChoose={setGroup} />
      {members.length > 0 && (
        <SearchBox label={t("team.search")} value={search} onChangeText={setSearch} />
      )}
    </>
  );

  const empty =
    members.length > 0
      ? { icon: "search", title: t("team.noMatch"), detail: t("team.noMatchDetail") }
      : { icon: "people-outline", title: t("team.empty"), detail: t("team.emptyDetail") };

  return (
    <HomePage title={t("tab.team")} onRefresh={resource.pull.onRefresh}>
      <List
        testID="team-list"
        resource={resource}
        items={findMembers(members, { group, search })}
        keyOf={userIdOf}
        renderItem={(member) => <MemberCard member={member} shownDate={shownDate} />}
        header={header}
        empty={empty}
      />
    </HomePage>
  );
}
