import { useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/context/appearance-context';
import type { RevenueAxis, RevenuePoint } from '@/lib/revenue-series';

export const PLOT_HEIGHT = 132;
/** Room above the maximum, without which LineChart clips the stroke there. */
const CHART_TOP_PADDING = 10;
const MARKER_SIZE = 12;

interface PlotProps {
  points: readonly RevenuePoint[];
  axis: RevenueAxis;
}

interface RevenuePlotProps extends PlotProps {
  selectedIndex: number | null;
  onSelect(index: number | null): void;
}

function RevenueLine({ points, axis, width }: PlotProps & { width: number }) {
  const { colors } = useTheme();
  const data = points.map((point) => ({ value: point.revenue - axis.minimum }));
  return (
    <View style={styles.line}>
      <LineChart
        // A line needs two points, so a single day is drawn level across the plot.
        data={data.length === 1 ? [...data, ...data] : data}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={axis.maximum - axis.minimum}
        adjustToWidth
        initialSpacing={0}
        endSpacing={0}
        disableScroll
        hideAxesAndRules
        hideDataPoints
        yAxisLabelWidth={0}
        yAxisThickness={0}
        yAxisExtraHeight={CHART_TOP_PADDING}
        xAxisThickness={0}
        color={colors.accent}
        // Thick strokes merge when points are closer than a few pixels.
        thickness={width / data.length < 3 ? 1 : 2}
        areaChart
        startFillColor={colors.accent}
        endFillColor={colors.accent}
        startOpacity={0.3}
        endOpacity={0.02}
      />
    </View>
  );
}

/** Handles touches itself: LineChart's own pointer redraws every point on each move and blocks scrolling. */
export function RevenuePlot({ points, axis, selectedIndex, onSelect }: RevenuePlotProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = points.length - 1;
  const selectedPoint = selectedIndex === null ? undefined : points[selectedIndex];
  const markerX = lastIndex === 0 ? width / 2 : (width * (selectedIndex ?? 0)) / lastIndex;
  const getY = (revenue: number) => (PLOT_HEIGHT * (axis.maximum - revenue)) / (axis.maximum - axis.minimum);

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    onSelect(Math.round(Math.min(Math.max(nativeEvent.locationX / width, 0), 1) * lastIndex));
  }

  return (
    <View
      testID="revenue-plot"
      style={styles.plot}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestPoint}
      onResponderMove={selectNearestPoint}
      onResponderTerminate={() => onSelect(null)}
    >
      {axis.ticks.map((tick) => (
        <View key={tick} style={[styles.rule, { top: getY(tick) - 1, backgroundColor: colors.border }]} />
      ))}
      {width > 0 && <RevenueLine points={points} axis={axis} width={width} />}
      {selectedPoint && (
        <View style={[styles.cursor, { left: markerX, backgroundColor: colors.secondaryText }]}>
          <View
            style={[
              styles.marker,
              { top: getY(selectedPoint.revenue), backgroundColor: colors.accent, borderColor: colors.card },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1 },
  line: { position: 'absolute', top: -CHART_TOP_PADDING, left: 0, right: 0, pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: 0, width: 1, alignItems: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginTop: -MARKER_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
