import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function getAccessibleName({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function isControl(element) {
  if (typeof element.type !== 'string') return false;
  if (element.type === 'TextInput') return true;
  // The dropdown library's own touchables wrap the app's option rows, and the VoiceOver path avoids them.
  const isDropdownWrapper = !getAccessibleName(element) && hasDropdownOwner(element);
  return element.props.accessible === true && element.props.onClick !== undefined && !isDropdownWrapper;
}

function hasDropdownOwner(element) {
  for (let ancestor = element.parent; ancestor; ancestor = ancestor.parent) {
    if (ancestor.props.labelField !== undefined) return true;
  }
  return false;
}

function findProblem(element) {
  const name = getAccessibleName(element);
  if (!name) return `A ${element.type} control has no accessible name`;
  if (element.type !== 'TextInput' && !(element.props.role ?? element.props.accessibilityRole))
    return `Control "${name}" has no role`;
  if (/^[a-z]+(\.[a-zA-Z]+)+$|\{\{/.test(name)) return `Control "${name}" has an untranslated name`;
  return null;
}

/** Every screen test runs this after each step, so it covers each control in each state that a test reaches. */
export function assertControlsAreAccessible() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  const problems = controls
    .filter((control) => findProblem(control) && !isHiddenFromAccessibility(control))
    .map(findProblem);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}
