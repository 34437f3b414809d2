import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MODES } from '../../constants/modes';
import { MAX_VALUE } from '../../constants/scales';
import { buildChartModel } from '../../domain/chart';
import type { HistoryRow } from '../../domain/history';
import type { LocalDate } from '../../domain/types';
import { useFormats } from '../../hooks/useFormats';
import { useTheme } from '../../hooks/useTheme';
import { AppText, getTextStyle } from '../common/AppText';
import { buildDateLabels, buildDividerLabels, type ChartLabel } from './chartLabels';
import { buildSeriesPaths, getMarkRadius } from './chartPaths';

const AXIS_VALUES = [0, 5, 10];
const MAX_LABEL_SCALE = 1.3;
/** Space around the plot, so that marks at its edges are not clipped. */
const PLOT_MARGIN = 8;

interface LevelChartProps {
  rows: readonly HistoryRow[];
  today: LocalDate;
  width: number;
  plotHeight: number;
}

function LabelRow({ labels, height }: { labels: ChartLabel[]; height: number }): ReactElement {
  return (
    <View style={{ height }}>
      {labels.map(({ text, left, width, mode }) => (
        <AppText
          key={left}
          testID="chart-label"
          variant="caption"
          color={mode ?? 'secondaryText'}
          maxScale={MAX_LABEL_SCALE}
          numberOfLines={1}
          isCentered
          style={[styles.label, { left, width }]}
        >
          {text}
        </AppText>
      ))}
    </View>
  );
}

export const LevelChart = memo(function LevelChart({
  rows,
  today,
  width,
  plotHeight,
}: LevelChartProps): ReactElement {
  const theme = useTheme();
  const formats = useFormats();
  const { colors } = theme;
  const fontScale = Math.min(theme.fontScale, MAX_LABEL_SCALE);
  const labelHeight = getTextStyle('caption', fontScale).lineHeight;
  const axisWidth = 16 * fontScale + PLOT_MARGIN;
  const plotWidth = width - axisWidth;
  const height = plotHeight + 2 * PLOT_MARGIN;
  const svgWidth = plotWidth + 2 * PLOT_MARGIN;

  const model = buildChartModel(rows, plotWidth);
  const dividerLabels = buildDividerLabels(model.dividers, { plotWidth, fontScale });
  const dateLabels = buildDateLabels(rows, today, formats, { plotWidth, fontScale });
  const bandWidth = model.isGrouped ? model.columnWidth * 0.6 : 2.6 * getMarkRadius(model);
  const getY = (value: number): number => PLOT_MARGIN + plotHeight * (1 - value / MAX_VALUE);

  return (
    <View style={{ width, paddingLeft: axisWidth }}>
      {dividerLabels.length > 0 && <LabelRow labels={dividerLabels} height={labelHeight} />}
      <View style={{ height }}>
        {AXIS_VALUES.map((value) => (
          <AppText
            key={value}
            variant="caption"
            color="secondaryText"
            maxScale={MAX_LABEL_SCALE}
            style={[
              styles.axisLabel,
              {
                top: getY(value) - labelHeight / 2,
                left: -axisWidth,
                width: axisWidth - PLOT_MARGIN,
              },
            ]}
          >
            {value}
          </AppText>
        ))}
        <View style={styles.plot}>
          <Svg width={svgWidth} height={height} viewBox={`${-PLOT_MARGIN} 0 ${svgWidth} ${height}`}>
            <Path
              d={AXIS_VALUES.map((value) => `M0 ${getY(value)}H${plotWidth}`).join('')}
              stroke={colors.outline}
              strokeOpacity={0.5}
              strokeDasharray="3 4"
            />
            <Path
              d={model.dividers.map(({ x }) => `M${x} 2V${height - 2}`).join('')}
              stroke={colors.secondaryText}
              strokeOpacity={model.dividers.length > 4 ? 0.4 : 0.9}
            />
            {MODES.map((mode) => {
              const { bands, averages, marks } = buildSeriesPaths(model, mode, getY);
              return (
                <Fragment key={mode}>
                  <Path
                    d={bands}
                    stroke={colors[mode]}
                    strokeOpacity={0.2}
                    strokeWidth={Math.min(bandWidth, model.columnWidth * 0.8)}
                    strokeLinecap={model.isGrouped ? 'butt' : 'round'}
                  />
                  <Path
                    d={averages}
                    fill="none"
                    stroke={colors[mode]}
                    strokeWidth={model.columnWidth < 5 && !model.isGrouped ? 1.3 : 2}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                  />
                  <Path testID={`chart-marks-${mode}`} d={marks} fill={colors[mode]} />
                </Fragment>
              );
            })}
          </Svg>
        </View>
      </View>
      <LabelRow labels={dateLabels} height={labelHeight} />
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { position: 'absolute', left: -PLOT_MARGIN },
  label: { position: 'absolute' },
  axisLabel: { position: 'absolute', textAlign: 'right' },
});
