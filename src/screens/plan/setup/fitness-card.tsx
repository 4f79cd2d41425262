import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';

import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Metric, MetricRow } from '@/components/layout/metric';
import { ChoiceSheet } from '@/components/overlays/choice-sheet';
import { Pressable } from '@/components/primitives/pressable';
import { Column, Row } from '@/components/primitives/stack';
import { Text } from '@/components/primitives/text';
import { TextInput } from '@/components/primitives/text-input';
import { FITNESS_LEVELS, getTrainingPaces, type PaceZone } from '@/domain/plan';
import type { Sport } from '@/domain/schema';
import { METERS_PER_UNIT } from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { describePaceOrSpeed } from '@/locale/measurements';
import { getFitnessLevelText } from '@/locale/plan-sessions';

import type { FitnessState } from './use-fitness-input';

const PACE_ZONES: PaceZone[] = ['easy', 'tempo', 'interval'];

interface FitnessCardProps {
    sport: Sport;
    fitness: FitnessState;
}

function LevelButton({ sport, fitness }: FitnessCardProps): ReactElement {
    const { t } = useTranslation();
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const levels = FITNESS_LEVELS[sport];

    return (
        <>
            <Pressable onPress={() => setIsSheetOpen(true)} style={styles.levelButton}>
                <Text variant="captionStrong" color="accentText" align="center">
                    {t(`plans.setup.noValue.${sport}`)}
                </Text>
            </Pressable>
            {isSheetOpen && (
                <ChoiceSheet
                    title={t('plans.setup.levelTitle')}
                    choices={levels.map(({ key }, index) => ({
                        value: index,
                        ...getFitnessLevelText(sport, key),
                    }))}
                    onChange={(index) => fitness.setFitnessInput(levels[index].fitnessInput)}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}

export function FitnessCard({ sport, fitness }: FitnessCardProps): ReactElement {
    const { t } = useTranslation();
    const { units } = useSettings();
    const label = t(`plans.setup.fitness.${sport}`, { unit: t(`units.distance.${units}`) });
    const pacesSecPerKm = getTrainingPaces(sport, fitness.fitnessInput);

    return (
        <Card>
            <Column>
                <Text variant="caption" color="textMuted" align="center">
                    {label}
                </Text>
                <Row>
                    <IconButton
                        icon={Minus}
                        fill="surfaceRaised"
                        label={t('plans.setup.decrease')}
                        onPress={() => fitness.stepValue(-1)}
                    />
                    <TextInput
                        aria-label={label}
                        value={fitness.text}
                        onChangeText={fitness.setText}
                        keyboardType={sport === 'run' ? 'numbers-and-punctuation' : 'decimal-pad'}
                        enterKeyHint="done"
                        autoCorrect={false}
                        allowFontScaling={false}
                        selectTextOnFocus
                        style={styles.input}
                    />
                    <IconButton
                        icon={Plus}
                        fill="surfaceRaised"
                        label={t('plans.setup.increase')}
                        onPress={() => fitness.stepValue(1)}
                    />
                </Row>
            </Column>
            {fitness.errorMessage === null ? (
                <MetricRow>
                    {PACE_ZONES.map((zone) => (
                        <Metric
                            key={zone}
                            variant="subheading"
                            label={t(`plans.setup.zone.${zone}`)}
                            measurement={describePaceOrSpeed(
                                METERS_PER_UNIT.km / pacesSecPerKm[zone],
                                sport,
                                units,
                            )}
                        />
                    ))}
                </MetricRow>
            ) : (
                <Text
                    aria-live="polite"
                    variant="caption"
                    color="danger"
                    align="center"
                    style={styles.error}
                >
                    {fitness.errorMessage}
                </Text>
            )}
            <LevelButton sport={sport} fitness={fitness} />
        </Card>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    input: {
        height: theme.typography.numberDisplay.lineHeight,
        paddingHorizontal: 0,
        paddingVertical: 0,
        fontFamily: theme.typography.numberDisplay.fontFamily,
        fontSize:
            theme.typography[runtime.screen.width < 360 ? 'numberLarge' : 'numberDisplay'].fontSize,
        letterSpacing: theme.typography.numberDisplay.letterSpacing,
        textAlign: 'center',
    },
    error: { paddingVertical: theme.getSpacing(3) },
    levelButton: {
        minHeight: theme.size.touchTarget,
        justifyContent: 'center',
        marginTop: theme.getSpacing(-2),
        marginBottom: theme.getSpacing(-3),
    },
}));
