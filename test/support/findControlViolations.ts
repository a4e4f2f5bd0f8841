import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet, type Insets, type TextStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/theme/layout';

type Element = typeof screen.root;

function isHost(element: Element): boolean {
    return typeof element.type === 'string';
}

function getStyle(element: Element): TextStyle {
    return StyleSheet.flatten(element.props.style) ?? {};
}

function getHostChildren(element: Element): Element[] {
    return element.children
        .filter(child => typeof child !== 'string')
        .flatMap(child => (isHost(child) ? [child] : getHostChildren(child)));
}

function getText(element: Element | string): string {
    return typeof element === 'string' ? element : element.children.map(getText).join('');
}

function getName(element: Element): string {
    return element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);
}

function selectFirstNumber(...values: unknown[]): number {
    return values.find(value => typeof value === 'number') ?? 0;
}

/** Jest computes no layout, so this is the least height that the element's styles guarantee. */
function getMinHeight(element: Element): number {
    const style = getStyle(element);
    if (style.position === 'absolute' && style.top === 0 && style.bottom === 0) {
        return Infinity;
    }
    if (typeof style.height === 'number') {
        return style.height;
    }
    const childHeights = getHostChildren(element)
        .filter(child => getStyle(child).position !== 'absolute')
        .map(getMinHeight);
    const childrenHeight =
        style.flexDirection === 'row'
            ? Math.max(0, ...childHeights)
            : childHeights.reduce((sum, height) => sum + height, 0);
    const padding =
        selectFirstNumber(style.paddingTop, style.paddingVertical, style.padding) +
        selectFirstNumber(style.paddingBottom, style.paddingVertical, style.padding);
    return Math.max(
        selectFirstNumber(style.minHeight),
        padding + (style.lineHeight ?? childrenHeight),
    );
}

/** A control without a fixed width is as wide as its label or its row. */
function getMinWidth(element: Element): number {
    return selectFirstNumber(getStyle(element).width, Infinity);
}

function getHitSlop(element: Element, side: keyof Insets): number {
    const { hitSlop } = element.props;
    return selectFirstNumber(hitSlop, hitSlop?.[side]);
}

/** A `Pressable` without `onPress`, such as a row that only shows a value, is not a control. */
function isPressable(element: Element): boolean {
    const pressable = element.parent?.parent;
    return Boolean(element.props.onPress ?? (element.props.onClick && pressable?.props.onPress));
}

function getRole(element: Element): string {
    return element.props.role ?? element.props.accessibilityRole ?? 'none';
}

function isAdjustable(element: Element): boolean {
    return ['slider', 'adjustable'].includes(getRole(element));
}

function hasAdjustActions({ props }: Element): boolean {
    const names = props.accessibilityActions?.map(({ name }: { name: string }) => name) ?? [];
    return names.includes('increment') && names.includes('decrement');
}

function hasCheckedState({ props }: Element): boolean {
    return typeof (props['aria-checked'] ?? props.accessibilityState?.checked) === 'boolean';
}

function listViolations(control: Element): string[] {
    const role = getRole(control);
    const height =
        getMinHeight(control) + getHitSlop(control, 'top') + getHitSlop(control, 'bottom');
    const width = getMinWidth(control) + getHitSlop(control, 'left') + getHitSlop(control, 'right');
    return [
        role === 'none' && 'has no role',
        getName(control).trim() === '' && 'has no name',
        height < MIN_TOUCH_SIZE && `has a target height of ${height}`,
        width < MIN_TOUCH_SIZE && `has a target width of ${width}`,
        ['radio', 'switch'].includes(role) && !hasCheckedState(control) && 'has no checked state',
        isAdjustable(control) && !hasAdjustActions(control) && 'lacks increment or decrement',
    ]
        .filter(violation => violation !== false)
        .map(violation => `${role} "${getName(control)}" ${violation}`);
}

/** Describes each accessibility defect of the pressables and sliders on the screen. */
export function findControlViolations(): string[] {
    const controls = screen.root
        .findAll(element => isHost(element) && (isPressable(element) || isAdjustable(element)))
        .filter(element => !isHiddenFromAccessibility(element));
    return controls.length > 0 ? controls.flatMap(listViolations) : ['The screen has no control'];
}
