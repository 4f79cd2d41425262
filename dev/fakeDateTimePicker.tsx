import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DateTimePickerProps, DateTimePickerService } from '@/services/date-time-picker';
import { useColors } from '@/theme/colors-context';
import { typography } from '@/theme/typography';

const TEMPLATES = { date: 'YYYY-MM-DD', time: 'HH:mm' };

function InlinePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
    const colors = useColors();

    function parseText(text: string): void {
        const parsed = dayjs(mode === 'date' ? text : `2000-01-01 ${text}`);
        if (parsed.format(TEMPLATES[mode]) === text) onChange(parsed.toDate());
    }

    return (
        <TextInput
            aria-label={TEMPLATES[mode]}
            defaultValue={dayjs(value).format(TEMPLATES[mode])}
            onChangeText={parseText}
            style={[
                typography.numberLarge,
                { color: colors.text, textAlign: 'center', width: 260, padding: 16 },
            ]}
        />
    );
}

/** A text field in place of the system's picker, which renders nothing in a browser. */
export const fakeDateTimePicker: DateTimePickerService = { InlinePicker };
