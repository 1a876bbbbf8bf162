import { useCallback, useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../../../shared/theme";
import { FilterChip, Row, Sheet } from "../../../../shared/ui";
import type { MapTechnician } from "../../hooks/map/useMapTechnicians";
import type { MapEntry } from "../../selectors/mapFilters";
import { MapJobsSheet } from "./MapJobsSheet";
import { TechnicianRow } from "./TechnicianRow";

interface MapToolbarProps {
  unmappedEntries: readonly MapEntry[];
  technicians: readonly MapTechnician[];
  onShowTechnician: (technician: MapTechnician) => void;
  onFitAll: () => void;
}

export function MapToolbar({
  unmappedEntries,
  technicians,
  onShowTechnician,
  onFitAll,
}: MapToolbarProps): ReactElement {
  const { t } = useTranslation("map");
  const [openSheet, setOpenSheet] = useState<"unmapped" | "technicians" | null>(null);
  const closeSheet = useCallback(() => setOpenSheet(null), []);
  const unmappedLabel = t("unmapped.title", { jobCount: unmappedEntries.length });
  const techniciansLabel = t("technicians.title", { technicianCount: technicians.length });

  return (
    <Row gap={0} align="flex-end" style={styles.toolbar}>
      <View style={styles.chips}>
        {unmappedEntries.length > 0 && (
          <FilterChip
            icon="wrong-location"
            label={unmappedLabel}
            onPress={() => setOpenSheet("unmapped")}
          />
        )}
        {technicians.length > 0 && (
          <FilterChip
            icon="engineering"
            label={techniciansLabel}
            onPress={() => setOpenSheet("technicians")}
          />
        )}
      </View>
      <FilterChip iconOnly icon="zoom-out-map" label={t("fitAll")} onPress={onFitAll} />
      {openSheet === "unmapped" && (
        <MapJobsSheet
          title={unmappedLabel}
          subtitle={t("unmapped.hint")}
          entries={unmappedEntries}
          onClose={closeSheet}
        />
      )}
      <Sheet
        visible={openSheet === "technicians"}
        title={techniciansLabel}
        subtitle={t("technicians.hint")}
        onClose={closeSheet}
      >
        {technicians.map((technician) => (
          <TechnicianRow
            key={technician.user.id}
            variant="inset"
            technician={technician}
            onPress={() => {
              closeSheet();
              onShowTechnician(technician);
            }}
          />
        ))}
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { pointerEvents: "box-none" },
  chips: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.sm,
    pointerEvents: "box-none",
  },
});
