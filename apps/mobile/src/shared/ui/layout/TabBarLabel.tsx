import type { ReactElement } from "react";
import { AppText } from "../primitives/AppText";

interface TabBarLabelProps {
  color: string;
  children: string;
}

export function TabBarLabel({ color, children }: TabBarLabelProps): ReactElement {
  return (
    <AppText
      variant="caption"
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.15}
    >
      {children}
    </AppText>
  );
}
