import type { Site } from "@meterway/domain";
import { useState } from "react";
import type { ReactElement } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useCommandRunner } from "../../../../connected/requests/useCommandRunner";
import { useAppSelector, useCommands } from "../../../../connected/runtime";
import { joinDetails } from "../../../../shared/format";
import { Card, Chip, Icon, PickerField, Sheet } from "../../../../shared/ui";
import { selectSitesById } from "../../../../store";
import type { JobFormValues } from "../../hooks/jobs/jobFormSchema";
import { SiteFieldCards } from "../sites/SiteFieldCards";
import { SiteOptions } from "../sites/SiteOptions";

/** Chooses a new job's site, or holds the fields of a new site. */
export function JobSiteFields(): ReactElement {
  const { t } = useTranslation("jobs");
  const { cacheRecords } = useCommands();
  const runCommand = useCommandRunner();
  const { control, setValue } = useFormContext<JobFormValues>();
  const { field: siteIdField, fieldState } = useController({ control, name: "siteId" });
  const { field: isNewSiteField } = useController({ control, name: "isNewSite" });
  const [isSearching, setIsSearching] = useState(false);
  const storedSites = useAppSelector(selectSitesById);
  const selectedSite = storedSites.get(siteIdField.value);
  const openSearch = (): void => setIsSearching(true);

  async function selectSite(site: Site): Promise<void> {
    setIsSearching(false);
    if (!storedSites.has(site.id)) {
      await cacheRecords({ sites: [site] });
    }
    isNewSiteField.onChange(false);
    siteIdField.onChange(site.id);
  }

  function startNewSite(address: string): void {
    setIsSearching(false);
    isNewSiteField.onChange(true);
    if (address !== "") {
      setValue("site.address", address);
    }
  }

  return (
    <>
      {isNewSiteField.value ? (
        <SiteFieldCards
          title={t("picker.newSite")}
          trailing={
            <Chip tone="primary" icon="search" label={t("picker.title")} onPress={openSearch} />
          }
        />
      ) : (
        <Card>
          <PickerField
            ref={siteIdField.ref}
            label={t("fields.site")}
            icon="place"
            placeholder={t("picker.placeholder")}
            valueText={selectedSite?.address}
            hint={joinDetails(selectedSite?.meterSerial, selectedSite?.supplyPointId)}
            error={fieldState.error?.message}
            trailing={<Icon name="search" />}
            onPress={openSearch}
          />
        </Card>
      )}
      <Sheet
        visible={isSearching}
        body="fixed"
        title={t("picker.title")}
        onClose={() => setIsSearching(false)}
      >
        <SiteOptions
          onSelect={(site) => void runCommand(() => selectSite(site))}
          onCreate={startNewSite}
        />
      </Sheet>
    </>
  );
}
