import { useEffect, useState } from "react";

const TICK_MS = 10_000;

/** The server's time, counted on from the day's last answer: the phone's clock may be wrong. */
export const serverNow = ({ data: day, fetchedAt }, phoneNow = Date.now()) =>
  Date.parse(day?.now) + Math.max(phoneNow - fetchedAt, 0);

export function useServerNow(workday) {
  const [phoneNow, setPhoneNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneNow(Date.now()), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return serverNow(workday, phoneNow);
}
