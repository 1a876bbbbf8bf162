import { useLayoutEffect, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { SheetPanel, type SheetPanelProps } from "./SheetPanel";
import { SheetWindow } from "./SheetWindow";

interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/** A bottom sheet. Its children are mounted only while it is visible. */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactElement | null {
  // The keyboard of a field behind the sheet would cover it.
  useLayoutEffect(() => {
    if (visible && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [visible]);

  if (!visible) {
    return null;
  }
  return (
    <SheetWindow onRequestClose={() => panelProps.onClose()}>
      <SheetPanel {...panelProps} />
    </SheetWindow>
  );
}
