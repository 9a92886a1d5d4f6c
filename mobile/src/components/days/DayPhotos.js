import { PUNCH } from "@oag/rules";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../constants/metrics";
import { formatShortDay } from "../../utils/format";
import { t } from "../../utils/text";
import PunchPhoto from "./PunchPhoto";

/** A day's photos. `compare` sets an earlier one beside each, so that another face is noticed. */
export default function DayPhotos({ day, compare }) {
  const [enlarged, setEnlarged] = useState(null);
  const earlier = compare && day.earlierPhoto;
  const photos = Object.keys(PUNCH)
    .filter((kind) => day[kind])
    .flatMap((kind) => [
      { id: kind, photoRef: day[kind].photoRef, label: t(`punchPhoto.${kind}`) },
      earlier && {
        id: `beside ${kind}`,
        photoRef: earlier.photoRef,
        label: t("punchPhoto.earlier", { date: formatShortDay(earlier.date) }),
      },
    ])
    .filter(Boolean);

  return (
    <View style={styles.photos}>
      {photos.map(({ id, ...photo }) => (
        <PunchPhoto
          key={id}
          {...photo}
          enlarged={id === enlarged}
          onToggle={() => setEnlarged(id === enlarged ? null : id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    rowGap: space.md,
  },
});
