import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

// Pressable gives its view `onClick`, and a pressable Text keeps `onPress`.
const HANDLER_PROPS = ['onClick', 'onPress', 'onAccessibilityAction'];
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider', 'RCTSwitch', 'AndroidSwitch'];
const CONTROL_ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'slider', 'textbox'];

function isControl({ type, props }) {
  return NATIVE_CONTROL_TYPES.includes(type) || HANDLER_PROPS.some((name) => props[name]);
}

function getRole({ type, props }) {
  // accessibilityRole has its own name for the slider role.
  if (props.accessibilityRole === 'adjustable') return 'slider';
  return props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined);
}

function getTextContent(node) {
  if (typeof node === 'string') return node;
  return isHiddenFromAccessibility(node) ? '' : node.children.map(getTextContent).join('');
}

function getName(element) {
  const { props } = element;
  return (props['aria-label'] ?? props.accessibilityLabel ?? getTextContent(element)).trim();
}

/** Returns the state or value that a screen reader announces, or null if `role` has none. */
function getRequiredState(role, { props }) {
  switch (role) {
    case 'checkbox':
    case 'radio':
    case 'switch':
      return props['aria-checked'] ?? props.accessibilityState?.checked;
    case 'tab':
      return props['aria-selected'] ?? props.accessibilityState?.selected;
    case 'slider':
      return (
        props['aria-valuetext'] ??
        props['aria-valuenow'] ??
        props.accessibilityValue?.text ??
        props.accessibilityValue?.now
      );
    default:
      return null;
  }
}

/** VoiceOver treats an `accessible` view as one element and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }) {
  return parent !== null && (parent.props.accessible === true || hasAccessibleAncestor(parent));
}

function auditControl(element) {
  const role = getRole(element);
  const name = getName(element);
  const description = `${role ?? element.type} "${name}"`;

  return [
    !CONTROL_ROLES.includes(role) && `${description} has no control role`,
    name === '' && `${description} has no name`,
    getRequiredState(role, element) === undefined && `${description} has no state`,
    hasAccessibleAncestor(element) && `${description} is inside an accessible element`,
  ].filter(Boolean);
}

/** Lists the violations in the part of the rendered tree that a screen reader can reach. */
export function auditScreen() {
  const controls = screen.container.queryAll(
    (element) => isControl(element) && !isHiddenFromAccessibility(element),
  );

  return [
    ...controls.flatMap(auditControl),
    controls.length === 0 && 'The screen has no control',
    screen.queryAllByRole('heading', { name: /\S/ }).length === 0 && 'The screen has no heading',
  ].filter(Boolean);
}
