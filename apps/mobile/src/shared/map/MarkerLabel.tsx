import type { ReactElement } from "react";
import { Text } from "react-native-svg";

interface MarkerLabelProps {
  text: string;
  centerY: number;
  color: string;
}

export function MarkerLabel({ text, centerY, color }: MarkerLabelProps): ReactElement {
  const fontSize = text.length > 2 ? 11.5 : 14;

  return (
    <Text
      x={24}
      y={centerY + fontSize * 0.35}
      fill={color}
      fontSize={fontSize}
      fontWeight="700"
      textAnchor="middle"
    >
      {text}
    </Text>
  );
}
