import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { radius, sizes, spacing, typography, useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { announceOnIos } from "./announcements";
import { ToastContext, type ToastAction, type Toaster } from "./useToast";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and the action bar. Snackbar adds the safe area inset. */
const BOTTOM_OFFSET = 84;

interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastProviderProps {
  children: ReactNode;
}

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
  const { colors } = useAppTheme();
  const [toast, setToast] = useState<Toast | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showToast: (message, action) => {
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
        announceOnIos(message);
      },
    }),
    [],
  );

  // Snackbar dismisses after its action, which may already have shown another toast.
  const dismissToast = (): void => setToast((current) => (current === toast ? null : current));

  return (
    <ToastContext value={toaster}>
      {children}
      {/* It stays mounted, because it avoids only a keyboard that opens after it has mounted. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && (
          <View style={styles.layer}>
            <Snackbar
              key={toast.id}
              visible
              duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
              action={
                toast.action && {
                  label: toast.action.label,
                  onPress: toast.action.onPress,
                  labelStyle: typography.bodyStrong,
                  contentStyle: styles.action,
                }
              }
              onDismiss={dismissToast}
              wrapperStyle={styles.wrapper}
              style={styles.toast}
            >
              <AppText variant="callout" color={colors.inverseOnSurface}>
                {toast.message}
              </AppText>
            </Snackbar>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: "center", maxWidth: sizes.maxSheetWidth },
  toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
  action: { minHeight: sizes.touchTarget },
});
