import type { ReactElement } from "react";
import { formatInitials } from "../../format";
import { sizes, useAppTheme, type Tone } from "../../theme";
import { AppText } from "../primitives/AppText";
import { MAX_TILE_FONT_SCALE, Tile } from "./Tile";

interface AvatarProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone = "primary", size = sizes.tile }: AvatarProps): ReactElement {
  const { tones } = useAppTheme();
  return (
    <Tile aria-hidden color={tones[tone].tint} size={size}>
      <AppText
        variant={size > sizes.tile ? "heading" : "bodyStrong"}
        tone={tone}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {formatInitials(name)}
      </AppText>
    </Tile>
  );
}
