import { isHiddenFromAccessibility, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { listAncestorStyles } from './screen_queries';

const MIN_TARGET_SIZE = 44;
const STATE_NAMES_BY_ROLE = {
    checkbox: 'checked',
    radio: 'checked',
    switch: 'checked',
    tab: 'selected',
};

// These native views bring their own role.
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider'];
// These fill the window.
const BACKDROP_NAMES = ['Close dialog', 'Close menu'];

const getRole = ({ props }) => props.role ?? props.accessibilityRole;

function isControl(element) {
    const { type, props } = element;
    if (typeof type !== 'string' || props.accessible === false) return false;
    const isInteractive = type === 'TextInput' || props.onStartShouldSetResponder;
    return Boolean(isInteractive || getRole(element) === 'button');
}

/** Every native view that takes input and that a screen reader can reach. */
export function listControls() {
    return screen.root.findAll(isControl).filter((control) => !isHiddenFromAccessibility(control));
}

/** Jest computes no layout, so this is the least height that the styles guarantee. */
function getMinHeight(element) {
    if (typeof element === 'string') return 0;
    const isNativeView = typeof element.type === 'string';
    const style = (isNativeView && StyleSheet.flatten(element.props.style)) || {};
    if (style.position === 'absolute') return 0;
    const childHeights = element.children.map(getMinHeight);
    const contentHeight =
        element.type === 'Text' || style.flexDirection === 'row'
            ? Math.max(style.lineHeight ?? style.fontSize ?? 0, ...childHeights)
            : childHeights.reduce((sum, height) => sum + height, 0);
    const padding = style.paddingVertical ?? style.padding ?? 0;
    const { paddingTop = padding, paddingBottom = padding, minHeight = 0 } = style;
    const paddedHeight = paddingTop + contentHeight + paddingBottom;
    return style.height ?? Math.max(minHeight, paddedHeight);
}

function hasMinTargetSize(control) {
    // The slider's style goes to a wrapper, and the platform sets the size of its thumb.
    if (control.type === 'RNCSlider' || BACKDROP_NAMES.includes(getControlName(control)))
        return true;
    const [{ width, flex }, parentStyle] = listAncestorStyles(control);
    const height = flex === 1 && parentStyle.height ? parentStyle.height : getMinHeight(control);
    const isNarrow = typeof width === 'number' && width < MIN_TARGET_SIZE;
    return !isNarrow && height >= MIN_TARGET_SIZE;
}

function getControlName(control) {
    const label = control.props['aria-label'] ?? control.props.accessibilityLabel;
    return label ?? within(control).queryByText(/./)?.props.children;
}

function hasRequiredState(control) {
    const stateName = STATE_NAMES_BY_ROLE[getRole(control)];
    return !stateName || typeof control.props.accessibilityState?.[stateName] === 'boolean';
}

/** One description for each missing name, role or state, and for each target that is too small. */
export function listControlViolations() {
    return listControls().flatMap((control) => {
        const name = getControlName(control);
        const violations = [
            !name && 'no name',
            !getRole(control) && !NATIVE_CONTROL_TYPES.includes(control.type) && 'no role',
            !hasRequiredState(control) && 'no state',
            !hasMinTargetSize(control) && `target under ${MIN_TARGET_SIZE}`,
        ];
        return violations.filter(Boolean).map((violation) => `${name}: ${violation}`);
    });
}
