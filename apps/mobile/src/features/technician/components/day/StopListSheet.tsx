import type { ReactElement } from "react";
import { ItemList, Sheet } from "../../../../shared/ui";
import type { Stop } from "../../selectors/daySections";
import { StopRow } from "./StopRow";

/** Up to this many rows, the sheet fits its content. */
const MAX_FITTED_ROW_COUNT = 6;

interface StopListSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  stops: Stop[];
  onClose: () => void;
}

export function StopListSheet({ stops, ...sheetProps }: StopListSheetProps): ReactElement {
  const rowProps = { variant: "inset", onOpen: sheetProps.onClose } as const;

  if (stops.length <= MAX_FITTED_ROW_COUNT) {
    return (
      <Sheet {...sheetProps}>
        {stops.map((stop) => (
          <StopRow key={stop.job.id} {...stop} {...rowProps} />
        ))}
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} body="fixed">
      <ItemList
        data={stops}
        keyExtractor={({ job }) => job.id}
        renderItem={({ item }) => <StopRow {...item} {...rowProps} />}
      />
    </Sheet>
  );
}
