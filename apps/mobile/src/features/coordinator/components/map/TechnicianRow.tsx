import type { ReactElement } from "react";
import { useAppSelector } from "../../../../connected/runtime";
import { joinDetails, useFormatters } from "../../../../shared/format";
import { Avatar, Chip, ListRow } from "../../../../shared/ui";
import { selectCrewsById } from "../../../../store";
import type { MapTechnician } from "../../hooks/map/useMapTechnicians";
import type { MapJobRowProps } from "./MapJobRow";

interface TechnicianRowProps extends Pick<MapJobRowProps, "variant"> {
  technician: MapTechnician;
  onPress?: () => void;
}

export function TechnicianRow({
  technician: { user, position, isStale, ageText },
  ...rowProps
}: TechnicianRowProps): ReactElement {
  const { formatTime } = useFormatters();
  const crews = useAppSelector(selectCrewsById);

  return (
    <ListRow
      {...rowProps}
      title={user.displayName}
      subtitle={joinDetails(
        ...user.crewIds.map((crewId) => crews.get(crewId)?.name),
        formatTime(position.at),
      )}
      leading={<Avatar name={user.displayName} />}
      trailing={<Chip icon="my-location" tone={isStale ? "warning" : "success"} label={ageText} />}
    />
  );
}
