import { MAX_NAME_LENGTH } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SiteMiniMap } from "../../../../connected/map/SiteMiniMap";
import { useServices } from "../../../../platform/ServicesProvider";
import { radius } from "../../../../shared/theme";
import { Button, Card, FormTextField } from "../../../../shared/ui";
import { formatCoordinates, parseCoordinates } from "../../hooks/sites/coordinateText";
import type { SiteFormValues } from "../../hooks/sites/siteFormSchema";
import { PinSheet } from "./PinSheet";
import { ResetPositionButton } from "./ResetPositionButton";

const USER_CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** An exact position is read-only until it is reset. */
export function PositionCard(): ReactElement {
  const { t } = useTranslation("jobs");
  const { map } = useServices();
  const { control, getValues, setValue } = useFormContext<SiteFormValues>();
  const [text, precision] = useWatch({ control, name: ["site.coordinates", "site.precision"] });
  const [isPlacingPin, setIsPlacingPin] = useState(false);
  const address = getValues("site.address");
  const pin = parseCoordinates(text);
  const isExact = precision === "exact";

  return (
    <Card title={t("position.title")}>
      <FormTextField
        control={control}
        name="site.coordinates"
        label={t("position.coordinates")}
        hint={t(`position.hint.${precision}`)}
        placeholder={t("position.placeholder")}
        icon={isExact ? "lock-outline" : undefined}
        editable={!isExact}
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_NAME_LENGTH}
      />
      {pin && (
        <SiteMiniMap site={{ address, precision, ...pin }} status="planned" style={styles.map} />
      )}
      {isExact && (
        <ResetPositionButton
          onReset={() => setValue("site.precision", "approximate", USER_CHANGE_OPTIONS)}
        />
      )}
      {!isExact && map.isAvailable && (
        <Button
          variant="tonal"
          icon="edit-location-alt"
          label={t(pin ? "position.move" : "position.place")}
          onPress={() => setIsPlacingPin(true)}
        />
      )}
      {isPlacingPin && (
        <PinSheet
          address={address}
          initialPin={pin}
          onConfirm={(newPin) =>
            setValue("site.coordinates", formatCoordinates(newPin), USER_CHANGE_OPTIONS)
          }
          onClose={() => setIsPlacingPin(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.control },
});
