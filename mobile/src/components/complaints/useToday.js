import { dayOf } from "@oag/rules";
import { useEffect, useState } from "react";

import { onForeground } from "../../device/foreground";

const CHECK_MS = 30_000;

/** The device's date, which moves on if the app stays open past midnight. */
export function useToday() {
  const [today, setToday] = useState(() => dayOf(new Date()));

  useEffect(() => {
    const check = () => setToday(dayOf(new Date()));
    const timer = setInterval(check, CHECK_MS);
    const stopWatching = onForeground(check);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);

  return today;
}
