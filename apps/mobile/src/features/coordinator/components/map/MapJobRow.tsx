import { memo } from "react";
import type { ReactElement } from "react";
import { ListRow, StatusChip } from "../../../../shared/ui";
import { useEntryDetails } from "../../hooks/map/useEntryDetails";
import type { MapEntry } from "../../selectors/mapFilters";

export interface MapJobRowProps extends MapEntry {
  variant: "surface" | "inset" | "plain";
  onOpen?: (jobId: string) => void;
}

export const MapJobRow = memo(function MapJobRow({
  job,
  site,
  variant,
  onOpen,
}: MapJobRowProps): ReactElement {
  const details = useEntryDetails({ job, site });
  return (
    <ListRow
      variant={variant}
      title={site.address}
      titleLineCount={3}
      subtitle={details}
      trailing={<StatusChip status={job.status} />}
      onPress={onOpen && (() => onOpen(job.id))}
    />
  );
});
