import type { Job } from "@meterway/domain";
import { useRef, useState } from "react";
import type { ReactElement, ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useServices } from "../../../../platform/ServicesProvider";
import type { DropTarget } from "../../hooks/planning/DragController";
import { useDragController } from "../../hooks/planning/useDrag";
import { waitForPaint } from "../../hooks/waitForPaint";
import { DragOverlay } from "./DragOverlay";

const LONG_PRESS_DURATION_MS = 350;

interface DragAreaProps {
  onDrop: (job: Job, target: DropTarget) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Starts a drag on a long press of a job inside it. The gesture belongs to the area, because a
 * list recycles the dragged row when it scrolls, which would cancel a gesture of that row.
 */
export function DragArea({ onDrop, style, children }: DragAreaProps): ReactElement {
  const { haptics } = useServices();
  const controller = useDragController();
  const viewRef = useRef<View>(null);
  const [position] = useState(() => new Animated.ValueXY());

  async function dropJob(): Promise<void> {
    // The held job stays disabled until its own release has been handled, or that would open it.
    await waitForPaint();
    const drop = await controller.finishDrag();
    if (drop) {
      haptics.playFeedback("success");
      onDrop(drop.job, drop.target);
    }
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(({ x, y }) => {
      position.setValue({ x, y });
      void controller.startDrag(viewRef, { x, y });
    })
    .onUpdate(({ x, y }) => {
      position.setValue({ x, y });
      controller.moveDrag({ x, y });
    })
    .onEnd((_event, isReleased) => (isReleased ? void dropJob() : controller.resetDrag()));

  return (
    <GestureDetector gesture={gesture}>
      <View ref={viewRef} collapsable={false} style={[styles.area, style]}>
        {children}
        <DragOverlay position={position} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
