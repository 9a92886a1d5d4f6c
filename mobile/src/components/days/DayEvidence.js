import { PUNCH } from "@oag/rules";
import { View } from "react-native";

import { surfaces } from "../../constants/surfaces";
import { t } from "../../utils/text";
import Section from "../ui/Section";
import DayPhotos from "./DayPhotos";
import PunchFacts from "./PunchFacts";

/** A day's punches as they were made, whatever has been corrected since. */
export default function DayEvidence({ day, compare }) {
  const kinds = Object.keys(PUNCH).filter((kind) => day[kind]);
  if (kinds.length === 0) return null;
  return (
    <Section title={t(day.corrected ? "day.originalPunches" : "day.punches")}>
      <DayPhotos day={day} compare={compare} />
      {kinds.map((kind) => (
        <View key={kind} style={surfaces.outlined}>
          <PunchFacts day={day} kind={kind} />
        </View>
      ))}
    </Section>
  );
}
