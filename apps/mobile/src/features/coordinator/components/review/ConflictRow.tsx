import type { Conflict, EntityName } from "@meterway/domain";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useUserName } from "../../../../connected/report/useUserName";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { radius, spacing, useAppTheme } from "../../../../shared/theme";
import type { IconName } from "../../../../shared/theme";
import { AppText, EqualColumns, IconTile, LabelledValue, ListRow } from "../../../../shared/ui";
import { useConflictValues } from "../../hooks/review/useConflictValues";

const ENTITY_ICONS: Record<EntityName, IconName> = {
  user: "person",
  crew: "groups",
  contract: "work",
  site: "place",
  job: "assignment",
  report: "fact-check",
};

interface ConflictRowProps {
  conflict: Conflict;
  onPress?: () => void;
}

export function ConflictRow({ conflict, onPress }: ConflictRowProps): ReactElement {
  const { t } = useTranslation("review");
  const { formatTimestamp } = useFormatters();
  const { tones } = useAppTheme();
  const name = useUserName(conflict.userId);
  const { fieldLabel, keptText, discardedText } = useConflictValues(conflict);
  const entityLabel = t(`conflicts.entity.${conflict.entity}`);

  return (
    <ListRow
      title={conflict.subject || entityLabel}
      subtitle={joinDetails(entityLabel, formatTimestamp(conflict.createdAt))}
      leading={<IconTile icon={ENTITY_ICONS[conflict.entity]} tone="warning" />}
      chevron={onPress !== undefined}
      onPress={onPress}
      footer={
        <>
          <AppText>{t(`conflicts.kind.${conflict.kind}`, { name, field: fieldLabel })}</AppText>
          {discardedText !== null && (
            <EqualColumns>
              {keptText !== null && (
                <LabelledValue
                  label={t("conflicts.kept")}
                  value={keptText}
                  variant="bodyStrong"
                  tone="success"
                  style={[styles.value, { backgroundColor: tones.success.tint }]}
                />
              )}
              <LabelledValue
                label={t("conflicts.discarded")}
                value={discardedText}
                variant="bodyStrong"
                style={[styles.value, { backgroundColor: tones.neutral.tint }]}
              />
            </EqualColumns>
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, padding: spacing.md, borderRadius: radius.tile },
});
