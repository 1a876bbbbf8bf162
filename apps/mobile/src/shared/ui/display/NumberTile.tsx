import type { ReactElement } from "react";
import { useAppTheme } from "../../theme";
import { AppText } from "../primitives/AppText";
import { MAX_TILE_FONT_SCALE, Tile } from "./Tile";

interface NumberTileProps {
  value: number;
  highlighted?: boolean;
}

export function NumberTile({ value, highlighted }: NumberTileProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Tile color={highlighted ? colors.primary : colors.surfaceVariant}>
      <AppText
        variant="bodyStrong"
        color={highlighted ? colors.onPrimary : colors.onSurfaceVariant}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
      >
        {value}
      </AppText>
    </Tile>
  );
}
