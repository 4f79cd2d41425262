import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListRow } from '../layout/list';
import { type Choice, ChoiceSheet } from '../overlays/choice-sheet';

interface ChoiceRowProps<Value> {
    icon: LucideIcon;
    label: string;
    choices: Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
}

/** A row that shows the selected choice and opens the others in a sheet. */
export function ChoiceRow<Value>({
    icon,
    label,
    ...sheetProps
}: ChoiceRowProps<Value>): ReactElement {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const selectedChoice = sheetProps.choices.find(({ value }) => value === sheetProps.value);

    return (
        <>
            <ListRow
                icon={icon}
                label={label}
                value={selectedChoice?.label}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && (
                <ChoiceSheet title={label} {...sheetProps} onClose={() => setIsSheetOpen(false)} />
            )}
        </>
    );
}
