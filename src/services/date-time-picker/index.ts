import type { ComponentType } from 'react';

export interface DateTimePickerProps {
    mode: 'date' | 'time';
    /** Read in the device's time zone. */
    value: Date;
    minimumDate?: Date;
    maximumDate?: Date;
    onChange(value: Date): void;
}

/** iOS embeds its picker in the app's own sheet; Android shows a system dialog. */
export type DateTimePickerService =
    | { InlinePicker: ComponentType<DateTimePickerProps> }
    | { openDialog(props: DateTimePickerProps): void };
