import { ROLE } from "@oag/rules";

import { useSession } from "../../store/session";

/** Who is looking at a day. `userIdOf` names its person for the API, unless that is the viewer. */
export function useViewer() {
  const isSupervisor = useSession((state) => state.user?.role === ROLE.SUPERVISOR);
  return {
    role: isSupervisor ? ROLE.SUPERVISOR : ROLE.OPERATOR,
    isSupervisor,
    userIdOf: (user) => (isSupervisor ? user.id : undefined),
  };
}
