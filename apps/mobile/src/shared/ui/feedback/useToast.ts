import { createContext, useContext } from "react";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toaster {
  /** Replaces the current toast. */
  showToast: (message: string, action?: ToastAction) => void;
}

export const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) {
    throw new Error("useToast requires a ToastProvider ancestor");
  }
  return toaster;
}
