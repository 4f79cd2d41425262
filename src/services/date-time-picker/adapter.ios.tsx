import NativePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';

import type { DateTimePickerProps, DateTimePickerService } from '.';

function InlinePicker({ onChange, ...props }: DateTimePickerProps): ReactElement {
    return (
        <NativePicker
            {...props}
            display={props.mode === 'date' ? 'inline' : 'spinner'}
            onValueChange={(_, value) => onChange(value)}
        />
    );
}

export function createDateTimePickerAdapter(): DateTimePickerService {
    return { InlinePicker };
}
