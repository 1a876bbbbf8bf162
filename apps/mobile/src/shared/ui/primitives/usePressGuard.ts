import { useRef, useState } from "react";

/** If the handler returns a promise, the control ignores presses until it settles. */
export type PressHandler = () => unknown;

interface PressGuard {
  isPending: boolean;
  handlePress: () => void;
}

export function usePressGuard(onPress: PressHandler): PressGuard {
  // State alone would miss a second press that arrives before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function updatePending(value: boolean): void {
    isPendingRef.current = value;
    setIsPending(value);
  }

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      updatePending(true);
      void result.finally(() => updatePending(false));
    }
  }

  return { isPending, handlePress };
}
