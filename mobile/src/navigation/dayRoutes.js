import { ROLE } from "@oag/rules";

export const dayRoutes = {
  [ROLE.OPERATOR]: { pages: {}, dialogs: {} },
  [ROLE.SUPERVISOR]: { tabs: [], pages: {}, dialogs: {} },
};
