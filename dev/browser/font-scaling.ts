import { type ReactNode, type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { Dimensions, Text, TextInput, type TextProps } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';

const DEFAULT_ROOT_FONT_SIZE_PX = 16;

type RenderFunction = (props: TextProps, ref: Ref<HTMLElement | null>) => ReactNode;

function getMultiplier(
    { allowFontScaling = true, maxFontSizeMultiplier }: TextProps,
    fontScale: number,
): number {
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
}

/** Multiplies the computed value of `property`, unless it is a keyword such as `normal`. */
function scaleProperty(element: HTMLElement, property: string, multiplier: number): void {
    const valuePx = Number.parseFloat(getComputedStyle(element).getPropertyValue(property));
    if (!Number.isNaN(valuePx)) element.style.setProperty(property, `${valuePx * multiplier}px`);
}

function scaleText(element: HTMLElement, multiplier: number): void {
    for (const property of ['line-height', 'font-size']) {
        element.style.removeProperty(property);
        if (multiplier !== 1) scaleProperty(element, property, multiplier);
    }
}

/** Shrinks one line of text, with its nested spans, to the width of its box. */
function fitText(element: HTMLElement): void {
    const range = document.createRange();
    range.selectNodeContents(element);
    const textWidth = range.getBoundingClientRect().width;
    const boxWidth = element.getBoundingClientRect().width;
    if (textWidth <= boxWidth) return;

    const multiplier = (boxWidth - 1) / textWidth;
    for (const textElement of [...element.querySelectorAll('span'), element])
        scaleProperty(textElement, 'font-size', multiplier);
}

/** `component` is a `forwardRef` component of react-native-web. */
function addFontScaling(component: unknown, fontScale: number): void {
    const forwardRefComponent = component as { render: RenderFunction };
    const { render } = forwardRefComponent;

    forwardRefComponent.render = function ScaledText(props, ref) {
        const elementRef = useRef<HTMLElement>(null);
        useImperativeHandle<HTMLElement | null, HTMLElement | null>(ref, () => elementRef.current);

        useLayoutEffect(() => {
            const element = elementRef.current;
            if (!element) return;
            scaleText(element, getMultiplier(props, fontScale));
            if (!props.adjustsFontSizeToFit) return;
            const observer = new ResizeObserver(() =>
                requestAnimationFrame(() => fitText(element)),
            );
            observer.observe(element);
            return () => observer.disconnect();
        });

        return render(props, elementRef);
    };
}

/**
 * Treats the browser's font size as a phone's text size. react-native-web reports a `fontScale` of
 * 1, and ignores `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function installFontScaling(): void {
    const rootFontSizePx = Number.parseFloat(getComputedStyle(document.documentElement).fontSize);
    const fontScale = rootFontSizePx / DEFAULT_ROOT_FONT_SIZE_PX;

    function reportFontScale(): void {
        Dimensions.get('window').fontScale = fontScale;
    }
    reportFontScale();
    Dimensions.addEventListener('change', reportFontScale);
    Object.defineProperty(UnistylesRuntime, 'fontScale', { value: fontScale });

    addFontScaling(Text, fontScale);
    addFontScaling(TextInput, fontScale);
}
