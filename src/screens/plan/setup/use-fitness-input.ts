import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addDays } from '@/domain/dates';
import { type FitnessInput, fitnessInputSchema, type Sport } from '@/domain/schema';
import { useSettings } from '@/hooks/use-settings';
import { useToday } from '@/hooks/use-today';
import { useHistoryOverview, useWorkoutSummaries } from '@/hooks/use-workouts';

import { getFitnessField } from './fitness-fields';

const RECENT_DAY_COUNT = 30;

export interface FitnessState {
    text: string;
    errorMessage: string | null;
    /** The last valid value, which keeps the preview steady while the user types. */
    fitnessInput: FitnessInput;
    setText(text: string): void;
    setFitnessInput(fitnessInput: FitnessInput): void;
    stepValue(direction: 1 | -1): void;
}

/** Starts from the athlete's recorded 5K best or longest recent ride, if there is one. */
export function useFitnessInput(sport: Sport): FitnessState {
    const { t } = useTranslation();
    const { name, range, defaultValue, step, parseValue, formatValue, findRecordedValue } =
        getFitnessField(sport, useSettings().units);
    const today = useToday();
    const bestRuns = useHistoryOverview('run').bestWorkouts;
    const recentWorkouts = useWorkoutSummaries({
        startDate: addDays(today, -RECENT_DAY_COUNT),
        endDate: today,
    });

    function clampValue(value: number): number {
        return Math.min(range.max, Math.max(range.min, value));
    }

    function isValidValue(value: number | null): value is number {
        return fitnessInputSchema.safeParse({ [name]: value }).success;
    }

    const [{ text, value }, setState] = useState(() => {
        const recordedValue = findRecordedValue({ bestRuns, recentWorkouts });
        const initialValue = Number.isFinite(recordedValue)
            ? clampValue(recordedValue)
            : defaultValue;
        return { text: formatValue(initialValue), value: initialValue };
    });

    function setText(newText: string): void {
        const newValue = parseValue(newText);
        setState({ text: newText, value: isValidValue(newValue) ? newValue : value });
    }

    function getErrorMessage(): string | null {
        const typedValue = parseValue(text);
        if (typedValue === null) return t(`plans.setup.unreadable.${sport}`);
        if (isValidValue(typedValue)) return null;
        return t(`plans.setup.outOfRange.${sport}`, {
            min: formatValue(range.min),
            max: formatValue(range.max),
        });
    }

    return {
        text,
        errorMessage: getErrorMessage(),
        fitnessInput: { [name]: value },
        setText,
        setFitnessInput: (fitnessInput) => setText(formatValue(fitnessInput[name] ?? value)),
        stepValue(direction) {
            const steppedValue = (Math.round(value / step) + direction) * step;
            setText(formatValue(clampValue(steppedValue)));
        },
    };
}
