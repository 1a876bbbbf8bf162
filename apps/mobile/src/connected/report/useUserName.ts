import { useTranslation } from "react-i18next";
import { selectCurrentUser, selectUserById } from "../../store";
import { useAppSelector } from "../runtime";

/** A technician's phone holds no other user, so a crew mate gets a generic name there. */
export function useUserName(userId: string): string {
  const { t } = useTranslation("review");
  const displayName = useAppSelector((state) => {
    const currentUser = selectCurrentUser(state);
    return (currentUser.id === userId ? currentUser : selectUserById(state, userId))?.displayName;
  });
  return displayName ?? t("report.unknownUser");
}
