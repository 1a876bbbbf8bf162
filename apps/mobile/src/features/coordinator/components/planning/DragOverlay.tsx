import type { ReactElement } from "react";
import { Animated, StyleSheet } from "react-native";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import { useDraggedJob } from "../../hooks/planning/useDrag";
import { JobLabel } from "./JobLabel";

const OVERLAY_WIDTH = 140;

interface DragOverlayProps {
  position: Animated.ValueXY;
}

/** The dragged job, drawn above the finger so that the target below it stays visible. */
export function DragOverlay({ position }: DragOverlayProps): ReactElement | null {
  const { colors, shadows } = useAppTheme();
  const job = useDraggedJob();
  if (!job) {
    return null;
  }
  const overlayStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    boxShadow: shadows.floating,
    transform: [...position.getTranslateTransform(), { rotate: "-4deg" }],
  };
  return (
    <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
      <JobLabel job={job} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    bottom: "100%",
    left: -OVERLAY_WIDTH / 2,
    width: OVERLAY_WIDTH,
    marginBottom: spacing.xl,
    padding: 10,
    borderWidth: 1,
    borderRadius: radius.tile,
    pointerEvents: "none",
  },
});
