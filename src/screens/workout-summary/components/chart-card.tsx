import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChart, type ChartPoint } from '@/components/charts/area-chart';
import { Card } from '@/components/layout/card';
import { SectionHeader } from '@/components/layout/section-header';
import type { ChartSample } from '@/domain/track';
import { formatDuration, VALUE_PLACEHOLDER } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { describeDistance, formatMeasurement, type Measurement } from '@/locale/measurements';
import type { ColorName } from '@/theme/colors';

/** Below this distance, as on a treadmill, the x axis is time. */
const MIN_DISTANCE_AXIS_M = 100;

interface ChartCardProps {
    title: string;
    caption: string;
    samples: ChartSample[];
    field: 'hr' | 'altM' | 'speedMps';
    color: ColorName;
    minYSpan: number;
    describeValue(value: number): Measurement;
    children?: ReactNode;
}

/** Renders nothing if fewer than two samples have a value for `field`. */
export function ChartCard({
    title,
    caption,
    samples,
    field,
    color,
    minYSpan,
    describeValue,
    children,
}: ChartCardProps): ReactElement | null {
    const { t } = useTranslation();
    const { units } = useSettings();
    const [selectedPoint, setSelectedPoint] = useState<ChartPoint | null>(null);
    const xField = samples.some(({ distanceM }) => distanceM >= MIN_DISTANCE_AXIS_M)
        ? 'distanceM'
        : 'elapsedSec';
    const points = useMemo(
        () => samples.map((sample) => ({ x: sample[xField], y: sample[field] })),
        [samples, xField, field],
    );
    if (points.filter(({ y }) => y !== null).length < 2) return null;

    function formatX(x: number): string {
        return xField === 'distanceM'
            ? formatMeasurement(describeDistance(x, units))
            : formatDuration(x);
    }

    function formatPoint({ x, y }: ChartPoint): string {
        return t('summary.chart.selection', {
            value: y === null ? VALUE_PLACEHOLDER : formatMeasurement(describeValue(y)),
            position: formatX(x),
        });
    }

    return (
        <Card>
            <SectionHeader
                title={title}
                caption={selectedPoint ? formatPoint(selectedPoint) : caption}
            />
            <AreaChart
                points={points}
                color={color}
                minYSpan={minYSpan}
                label={t('summary.chart.label', { title, caption })}
                formatX={formatX}
                formatY={(y) => describeValue(y).value}
                selectedPoint={selectedPoint}
                onSelectPoint={setSelectedPoint}
            />
            {children}
        </Card>
    );
}
