import { amountIn, type weighings } from '@household-care/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Text } from '@/components/ui';
import { useFormat } from '@/i18n';
import { usePalette } from '@/theme';
import { weightText } from './log-text';

const HEIGHT = 180;
const MARGIN_SHARE = 0.05;

export function WeightChart({
  points,
  timeZone,
}: {
  points: ReturnType<typeof weighings>;
  timeZone: string;
}) {
  const { t } = useTranslation('records');
  const format = useFormat();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return <Text color="inkQuiet">{t('health.noWeights')}</Text>;

  const describe = ({ at, weight }: typeof last) => `${weightText(weight)} · ${format.dateAt(at, timeZone)}`;
  const data = points.map(({ at, weight }) => ({
    at: new Date(at),
    amount: amountIn(weight, last.weight.unit),
  }));
  const amounts = data.map(({ amount }) => amount);
  return (
    <View className="gap-2">
      <Text variant="heading">{describe(last)}</Text>
      {first.at !== last.at && (
        <View
          testID="weight-chart"
          accessible
          role="img"
          aria-label={t('health.chart', { first: describe(first), last: describe(last) })}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={{ height: HEIGHT }}
        >
          {width > 0 && (
            <View aria-hidden className="absolute">
              <LineChart
                {...{ data, width }}
                height={HEIGHT}
                xKey="at"
                yKey="amount"
                yDomain={[
                  Math.min(...amounts) * (1 - MARGIN_SHARE),
                  Math.max(...amounts) * (1 + MARGIN_SHARE),
                ]}
                showHorizontalGridLines
                formatXLabel={(at) => format.dateAt(new Date(at).toISOString(), timeZone)}
                formatYLabel={format.number}
                theme={{
                  background: palette.panel,
                  plotBackground: palette.panel,
                  grid: palette.hairline,
                  axis: palette.controlEdge,
                  text: palette.ink,
                  mutedText: palette.inkQuiet,
                  series: [palette.brandInk],
                  typography: { fontFamily: 'DMSans_400Regular', axisLabelSize: 12 },
                }}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
