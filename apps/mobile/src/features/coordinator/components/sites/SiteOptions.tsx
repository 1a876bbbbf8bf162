import { MAX_ADDRESS_LENGTH } from "@meterway/domain";
import type { Site } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinDetails } from "../../../../shared/format";
import { spacing } from "../../../../shared/theme";
import { IconTile, ItemList, ListRow, SearchField } from "../../../../shared/ui";
import { useSiteSearch } from "../../hooks/sites/useSiteSearch";
import { SiteSearchStatus } from "./SiteSearchStatus";

interface SiteOptionsProps {
  onSelect: (site: Site) => void;
  /** Receives the search text as the new site's address. */
  onCreate: (address: string) => void;
}

/** The body of the sheet that finds a site. */
export function SiteOptions({ onSelect, onCreate }: SiteOptionsProps): ReactElement {
  const { t } = useTranslation("jobs");
  const [text, setText] = useState("");
  const query = text.trim();
  const search = useSiteSearch(query);

  return (
    <>
      <SearchField
        autoFocus
        placeholder={t("picker.search")}
        maxLength={MAX_ADDRESS_LENGTH}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <ItemList
        data={search.sites}
        keyExtractor={(site) => site.id}
        renderItem={({ item: site }) => (
          <ListRow
            variant="inset"
            title={site.address}
            subtitle={joinDetails(site.meterSerial, site.supplyPointId)}
            leading={<IconTile icon="place" tone="info" />}
            onPress={() => onSelect(site)}
          />
        )}
        ListHeaderComponent={
          <ListRow
            chevron
            variant="inset"
            title={t("picker.newSite")}
            titleTone="primary"
            subtitle={query}
            aria-label={t("picker.newSite")}
            leading={<IconTile icon="add-location-alt" tone="primary" />}
            onPress={() => onCreate(query)}
          />
        }
        ListFooterComponent={<SiteSearchStatus search={search} hasQuery={query !== ""} />}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
  list: { paddingHorizontal: spacing.xl },
});
