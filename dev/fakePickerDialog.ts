import type { DateTimePickerProps } from '@/services/date-time-picker';

/** The dialog form of the date and time picker, as on Android. */
export class FakePickerDialog {
    private openProps: DateTimePickerProps | null = null;

    openDialog(props: DateTimePickerProps): void {
        this.openProps = props;
    }

    selectValue(value: Date): void {
        if (!this.openProps) throw new Error('selectValue requires an open dialog');
        this.openProps.onChange(value);
        this.openProps = null;
    }
}
