import { useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";
import { exactValue } from "@bedside/rules/resultFlags";
import { colors, tones } from "../../constant/theme";

const HEIGHT = 64;
const INSET = 8;

/** Values in the order taken, over the range. One such as `>200` has no point, and breaks the line. */
const TrendChart = ({ results, tone = "info" }) => {
  const [width, setWidth] = useState(0);
  const { refLow, refHigh, unit } = results.at(-1);
  const values = results.map((result) =>
    result.unit === unit ? exactValue(result.value) : null,
  );
  const numbers = values.filter((value) => value !== null);
  if (numbers.length < 2 || values.at(-1) === null) return null;

  const known = [...numbers, refLow, refHigh].filter((value) => value !== null);
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const x = (at) => INSET + (at * (width - 2 * INSET)) / (values.length - 1);
  const y = (value) =>
    INSET + (HEIGHT - 2 * INSET) * ((high - value) / (high - low || 1));
  const bandTop = refHigh === null ? 0 : y(refHigh);
  const bandBottom = refLow === null ? HEIGHT : y(refLow);
  const points = values.map((value, at) => value !== null && [x(at), y(value)]);

  return (
    <View
      role="img"
      aria-label={`Trend: ${results.map(({ value }) => value).join(", then ")}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {(refLow ?? refHigh) !== null && (
          <Rect
            y={bandTop}
            width={width}
            height={Math.max(0, bandBottom - bandTop)}
            fill={tones.success.fill}
          />
        )}
        {points.map(
          (point, at) =>
            point &&
            points[at - 1] && (
              <Polyline
                key={at}
                points={`${points[at - 1]} ${point}`}
                stroke={colors.action}
                strokeWidth={2}
              />
            ),
        )}
        {points.map((point, at) => {
          const latest = at === points.length - 1;
          return (
            point && (
              <Circle
                key={at}
                cx={point[0]}
                cy={point[1]}
                r={latest ? 5 : 4}
                fill={latest ? tones[tone].ink : colors.action}
              />
            )
          );
        })}
      </Svg>
    </View>
  );
};

export default TrendChart;
