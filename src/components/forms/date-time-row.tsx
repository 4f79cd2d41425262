import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-runtime';
import type { DateTimePickerProps } from '@/services/date-time-picker';

import { Button } from '../buttons/button';
import { ListRow, type ListRowProps } from '../layout/list';
import { Sheet } from '../overlays/sheet';
import { Column } from '../primitives/stack';

interface PickerSheetProps {
    title: string;
    Picker: ComponentType<DateTimePickerProps>;
    pickerProps: DateTimePickerProps;
    onClose(): void;
}

function PickerSheet({ title, Picker, pickerProps, onClose }: PickerSheetProps): ReactElement {
    const { t } = useTranslation();
    const [value, setValue] = useState(pickerProps.value);

    return (
        <Sheet title={title} isContentDraggable={false} onClose={onClose}>
            <Column align="center">
                <Picker {...pickerProps} value={value} onChange={setValue} />
            </Column>
            <Button
                label={t('common.done')}
                onPress={() => {
                    onClose();
                    pickerProps.onChange(value);
                }}
            />
        </Sheet>
    );
}

interface DateTimeRowProps extends Pick<ListRowProps, 'icon' | 'label' | 'value'> {
    pickerProps: DateTimePickerProps;
}

/** A row that opens the system's date or time picker. */
export function DateTimeRow({ pickerProps, ...rowProps }: DateTimeRowProps): ReactElement {
    const { dateTimePicker } = useServices();
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if ('openDialog' in dateTimePicker)
        return <ListRow {...rowProps} onPress={() => dateTimePicker.openDialog(pickerProps)} />;

    return (
        <>
            <ListRow {...rowProps} onPress={() => setIsSheetOpen(true)} />
            {isSheetOpen && (
                <PickerSheet
                    title={rowProps.label}
                    Picker={dateTimePicker.InlinePicker}
                    pickerProps={pickerProps}
                    onClose={() => setIsSheetOpen(false)}
                />
            )}
        </>
    );
}
