import { ERROR, signInProblems } from "@oag/rules";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { onBackground } from "../../device/foreground";
import { keepsByDefault } from "../../device/keptSession";
import { dismissSessionError, signIn, useSession } from "../../store/session";
import { SLOW_AFTER_MS } from "../../store/submissions";
import { useForm } from "../ui/useForm";

const REST_MS = 60_000;

function useAttempt() {
  const error = useSession((state) => state.error);
  const [progress, setProgress] = useState({});
  // State would miss a second tap made before the next render.
  const sending = useRef(false);

  async function submit(values) {
    if (sending.current) return;
    sending.current = true;
    setProgress({ busy: true });
    const timer = setTimeout(setProgress, SLOW_AFTER_MS, { busy: true, slow: true });
    await signIn(values);
    clearTimeout(timer);
    setProgress({});
    sending.current = false;
  }

  return { ...progress, error, submit, dismiss: dismissSessionError };
}

/** The Login form. On a shared phone, it keeps nothing for the next person to find. */
export function useSignInForm() {
  const [initial] = useState(() => ({ employeeCode: "", password: "", lasting: keepsByDefault() }));
  const attempt = useAttempt();
  const form = useForm({ initial, check: signInProblems, submission: attempt });

  const [forgotten, setForgotten] = useState(0);

  const forget = useEffectEvent(() => {
    if (form.values.password) setForgotten((count) => count + 1);
    form.reset({ password: "" });
    // That one explains why Login is showing at all, however long ago it happened.
    if (attempt.error?.code !== ERROR.SESSION_EXPIRED) dismissSessionError();
  });

  useEffect(() => {
    const timer = setTimeout(() => forget(), REST_MS);
    return () => clearTimeout(timer);
  }, [form.values.employeeCode, form.values.password, attempt.error]);

  useEffect(() => onBackground(() => forget()), []);

  // A new key also hides again a password field that was left showing.
  return { ...form, passwordKey: forgotten };
}
