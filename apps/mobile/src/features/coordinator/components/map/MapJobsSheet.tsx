import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../../../shared/theme";
import { Sheet } from "../../../../shared/ui";
import type { MapEntry } from "../../selectors/mapFilters";
import { MapJobList } from "./MapJobList";

interface MapJobsSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  entries: readonly MapEntry[];
  onClose: () => void;
}

export function MapJobsSheet({ entries, ...sheetProps }: MapJobsSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} body="fixed">
      <MapJobList
        entries={entries}
        rowVariant="inset"
        onNavigate={sheetProps.onClose}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
});
