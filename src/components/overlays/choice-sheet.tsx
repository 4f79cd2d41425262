import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, SeparatedRows } from '../layout/list';
import { Icon } from '../primitives/icon';
import { Pressable } from '../primitives/pressable';
import { Sheet } from './sheet';

export interface Choice<Value> {
    value: Value;
    label: string;
    description?: string;
    icon?: LucideIcon;
}

interface ChoiceSheetProps<Value> {
    title: string;
    choices: Choice<Value>[];
    value?: Value;
    onChange(value: Value): void;
    onClose(): void;
}

export function ChoiceSheet<Value>({
    title,
    choices,
    value: selectedValue,
    onChange,
    onClose,
}: ChoiceSheetProps<Value>): ReactElement {
    return (
        <Sheet title={title} onClose={onClose}>
            <View role="radiogroup">
                <SeparatedRows>
                    {choices.map(({ value, ...rowProps }) => (
                        <Pressable
                            key={String(value)}
                            role="radio"
                            aria-checked={value === selectedValue}
                            onPress={() => {
                                onClose();
                                onChange(value);
                            }}
                        >
                            <ListRow
                                {...rowProps}
                                accessory={
                                    value === selectedValue && (
                                        <Icon icon={Check} color="accentText" />
                                    )
                                }
                            />
                        </Pressable>
                    ))}
                </SeparatedRows>
            </View>
        </Sheet>
    );
}
