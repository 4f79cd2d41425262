import type { ReactElement } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Pressable } from '@/components/primitives/pressable';
import { Text } from '@/components/primitives/text';

import type { DevSettings } from '../dev-state';
import { useControls, useDevSettings } from './controls-context';

interface ChoiceGroupProps<Value> {
    label: string;
    options: [value: Value, label: string][];
    value: Value | undefined;
    onChange(value: Value): void;
}

export function ChoiceGroup<Value>({
    label,
    options,
    value,
    onChange,
}: ChoiceGroupProps<Value>): ReactElement {
    return (
        <View>
            <Text variant="caption" color="textMuted">
                {label}
            </Text>
            <View role="radiogroup" aria-label={label} style={styles.options}>
                {options.map(([optionValue, optionLabel]) => {
                    const isSelected = optionValue === value;
                    return (
                        <Pressable
                            key={optionLabel}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(optionValue)}
                        >
                            <View style={[styles.option, isSelected && styles.selectedOption]}>
                                <Text
                                    variant="captionStrong"
                                    color={isSelected ? 'background' : 'text'}
                                >
                                    {optionLabel}
                                </Text>
                            </View>
                        </Pressable>
                    );
                })}
            </View>
        </View>
    );
}

interface SettingChoiceProps<Name extends keyof DevSettings> extends Pick<
    ChoiceGroupProps<DevSettings[Name]>,
    'label' | 'options'
> {
    name: Name;
}

/** A ChoiceGroup that reads and writes the dev setting `name`. */
export function SettingChoice<Name extends keyof DevSettings>({
    name,
    ...props
}: SettingChoiceProps<Name>): ReactElement {
    const controls = useControls();
    const settings = useDevSettings();

    return (
        <ChoiceGroup
            {...props}
            value={settings[name]}
            onChange={(value) => controls.updateSettings({ [name]: value })}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: theme.getSpacing(1.5) },
    option: {
        minWidth: theme.size.touchTarget,
        minHeight: theme.getSpacing(9),
        alignItems: 'center',
        justifyContent: 'center',
        marginVertical: theme.getSpacing(1),
        paddingHorizontal: theme.getSpacing(3),
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    selectedOption: { backgroundColor: theme.colors.text },
}));
