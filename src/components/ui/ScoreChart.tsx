import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Line, LinearGradient, Path, Stop, Svg } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';

const MARKER_RADIUS = 5;

interface ScoreChartProps {
  /** Oldest first, each -1..1; null for a week without data, which the line bridges. */
  scores: (number | null)[];
  markerIndex: number;
  height: number;
  /** The text alternative. */
  label: string;
  /** Adds the area fill, and guides at Worst, on target and Best. */
  hasGuides?: boolean;
}

export function ScoreChart({
  scores,
  markerIndex,
  height,
  label,
  hasGuides = false,
}: ScoreChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  const stepWidth = (width - 2 * MARKER_RADIUS) / Math.max(scores.length - 1, 1);
  const toY = (score: number): number =>
    MARKER_RADIUS + ((1 - score) / 2) * (height - 2 * MARKER_RADIUS);
  const points = scores.flatMap((score, index) =>
    score === null ? [] : [{ index, x: MARKER_RADIUS + index * stepWidth, y: toY(score) }],
  );
  const linePath = `M${points.map(({ x, y }) => `${x},${y}`).join('L')}`;
  const marker = points.find((point) => point.index === markerIndex);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && points[0] && (
        <Svg width={width} height={height}>
          {hasGuides && (
            <>
              <Defs>
                <LinearGradient id="scoreArea" x1="0" y1="0" x2="0" y2="1">
                  <Stop offset="0" stopColor={colors.accent} stopOpacity={0.3} />
                  <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
                </LinearGradient>
              </Defs>
              {[1, 0, -1].map((score) => (
                <Line
                  key={score}
                  x1={0}
                  x2={width}
                  y1={toY(score)}
                  y2={toY(score)}
                  stroke={colors.panelBorder}
                  strokeDasharray={score === 0 ? [4, 4] : undefined}
                />
              ))}
              <Path d={`${linePath}V${toY(-1)}H${points[0].x}Z`} fill="url(#scoreArea)" />
            </>
          )}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.accent}
            strokeOpacity={hasGuides ? 1 : 0.6}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {marker && <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.accent} />}
        </Svg>
      )}
    </View>
  );
}
