import type { ReactElement } from "react";
import { sizes, useAppTheme, type IconName, type Tone } from "../../theme";
import { Icon } from "../primitives/Icon";
import { Tile } from "./Tile";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = "neutral",
  size = sizes.tile,
}: IconTileProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Tile color={tones[tone].tint} size={size}>
      <Icon name={icon} tone={tone} size={size / 2} />
    </Tile>
  );
}
