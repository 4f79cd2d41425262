import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { Circle, Defs, Pattern, Rect, Svg } from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';

import type { NormalizedRoute } from '@/domain/schema';
import type { RouteMarker } from '@/domain/track';
import type { ColorName } from '@/theme/colors';
import { useColors } from '@/theme/colors-context';

import { Card } from '../layout/card';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { RouteMap } from './route-map';

const DOT_SPACING = 18;

function DotPattern(): ReactElement {
    const colors = useColors();
    const patternId = useId();

    return (
        <View aria-hidden style={styles.pattern}>
            <Svg width="100%" height="100%">
                <Defs>
                    <Pattern
                        id={patternId}
                        patternUnits="userSpaceOnUse"
                        width={DOT_SPACING}
                        height={DOT_SPACING}
                    >
                        <Circle
                            cx={DOT_SPACING / 2}
                            cy={DOT_SPACING / 2}
                            r={1}
                            fill={colors.border}
                            fillOpacity={0.7}
                        />
                    </Pattern>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
            </Svg>
        </View>
    );
}

interface RouteCardProps {
    lines: NormalizedRoute;
    markers?: RouteMarker[];
    /** Shown if `lines` is empty. */
    emptyMessage?: string;
    fill?: ColorName;
    /** Without a height, the card takes the free space of its parent. */
    height?: number;
}

export function RouteCard({
    lines,
    markers,
    emptyMessage,
    fill,
    height,
}: RouteCardProps): ReactElement {
    return (
        <Card
            fill={fill}
            style={[styles.card, height === undefined ? styles.flexible : { height }]}
        >
            <DotPattern />
            {lines.length > 0 ? (
                <RouteMap lines={lines} markers={markers} />
            ) : (
                <>
                    <Icon icon={Route} color="textMuted" size={24} />
                    <Text variant="caption" color="textMuted" align="center">
                        {emptyMessage}
                    </Text>
                </>
            )}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    flexible: { flexGrow: 1, minHeight: theme.getSpacing(30) },
    pattern: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
