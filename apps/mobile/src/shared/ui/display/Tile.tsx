import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, sizes } from "../../theme";

/** Limits the font scale of text inside a tile, whose size is fixed. */
export const MAX_TILE_FONT_SCALE = 1.2;

interface TileProps extends Omit<ViewProps, "style"> {
  color: string;
  size?: number;
}

/** The rounded square behind an icon, initials or a number. */
export function Tile({ color, size = sizes.tile, ...viewProps }: TileProps): ReactElement {
  const borderRadius = (size / sizes.tile) * radius.tile;
  return (
    <View
      {...viewProps}
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: color }]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
