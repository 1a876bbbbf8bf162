import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState } from "react";
import type { DiscardSheetProps } from "../sheets/DiscardSheet";

interface DiscardGuard {
  /** Render `<DiscardSheet {...discardSheetProps} />` in the screen. */
  discardSheetProps: DiscardSheetProps;
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks for confirmation before the screen is removed while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    discardSheetProps: {
      visible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => {
        setBlockedAction(null);
        if (blockedAction) {
          navigation.dispatch(blockedAction);
        }
      },
    },
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
