import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import type { DateTimePickerService } from '.';

export function createDateTimePickerAdapter(): DateTimePickerService {
    return {
        openDialog: ({ onChange, ...props }) =>
            DateTimePickerAndroid.open({ ...props, onValueChange: (_, value) => onChange(value) }),
    };
}
