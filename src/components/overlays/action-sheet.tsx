import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, SeparatedRows } from '../layout/list';
import { Sheet } from './sheet';

export interface SheetAction {
    label: string;
    icon: LucideIcon;
    isDestructive?: boolean;
    onPress(): void;
}

interface ActionSheetProps {
    title: string;
    actions: SheetAction[];
    onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactElement {
    return (
        <Sheet title={title} onClose={onClose}>
            <View>
                <SeparatedRows>
                    {actions.map(({ onPress, ...rowProps }) => (
                        <ListRow
                            key={rowProps.label}
                            {...rowProps}
                            accessory={null}
                            onPress={() => {
                                onClose();
                                onPress();
                            }}
                        />
                    ))}
                </SeparatedRows>
            </View>
        </Sheet>
    );
}
