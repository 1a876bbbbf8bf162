import type { ReactElement, ReactNode } from "react";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

interface SheetWindowProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Draws `children` above the whole app while they stay in the React tree, which keeps context.
 * On iOS a view controller presents one Modal at a time, so a second sheet would not appear.
 */
export function SheetWindow({ onRequestClose, children }: SheetWindowProps): ReactElement {
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
