import { hasCoordinates } from "@meterway/domain";
import type { Coordinates } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppStore } from "../../../../connected/runtime";
import { useServices } from "../../../../platform/ServicesProvider";
import type { JobMarker } from "../../../../shared/map/MapMarker";
import { createRegionAround } from "../../../../shared/map/region";
import { radius, spacing } from "../../../../shared/theme";
import { Button, Sheet } from "../../../../shared/ui";
import { selectSites } from "../../../../store";
import { estimateRegion } from "../../hooks/sites/estimateRegion";

interface PinSheetProps {
  address: string;
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
  onClose: () => void;
}

/** Places an approximate pin with a tap. It is open while it is mounted. */
export function PinSheet({ address, initialPin, onConfirm, onClose }: PinSheetProps): ReactElement {
  const { t } = useTranslation("jobs");
  const { map } = useServices();
  const store = useAppStore();
  const [pin, setPin] = useState(initialPin);
  const [initialRegion] = useState(() =>
    initialPin
      ? createRegionAround(initialPin)
      : estimateRegion(address, selectSites(store.getState()).filter(hasCoordinates)),
  );
  const marker: JobMarker | null = pin && {
    kind: "job",
    id: "pin",
    coordinates: pin,
    accessibilityLabel: t("position.title"),
    status: "planned",
    precision: "approximate",
    isSelected: true,
  };

  function confirmPin(): void {
    if (pin) {
      onClose();
      onConfirm(pin);
    }
  }

  return (
    <Sheet
      visible
      body="fixed"
      title={t("position.place")}
      subtitle={t("position.placeHint")}
      onClose={onClose}
      footer={<Button label={t("position.confirm")} disabled={!pin} onPress={confirmPin} />}
    >
      <map.View
        accessibilityLabel={t("position.placeHint")}
        initialRegion={initialRegion}
        markers={marker ? [marker] : []}
        onPress={setPin}
        style={styles.map}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", marginHorizontal: spacing.xl, borderRadius: radius.control },
});
