import type { ReactElement } from "react";
import { AppText, Button, Card } from "../../../../shared/ui";
import { useNoCrewsContent } from "../../hooks/planning/useNoCrewsContent";

export function NoCrewsCard(): ReactElement {
  const { title, message, action } = useNoCrewsContent();
  return (
    <Card title={title}>
      <AppText variant="secondary">{message}</AppText>
      {action && <Button variant="tonal" {...action} />}
    </Card>
  );
}
