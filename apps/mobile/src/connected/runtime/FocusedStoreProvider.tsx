import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import type { ReactElement, ReactNode } from "react";
import { Provider } from "react-redux";
import { createFocusedStore } from "./createFocusedStore";
import { useAppStore } from "./hooks";

interface FocusedStoreProviderProps {
  children: ReactNode;
}

/**
 * Pauses a screen's selectors while it is not focused. Visited tabs and covered screens stay
 * mounted, and `freezeOnBlur` would stop their renders but not their subscriptions.
 */
export function FocusedStoreProvider({ children }: FocusedStoreProviderProps): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const focusedStore = useMemo(() => createFocusedStore(store, navigation), [navigation, store]);
  return <Provider store={focusedStore}>{children}</Provider>;
}
