import { readFileSync } from 'node:fs';

const ROLE_TYPES_PATH = require.resolve('react-native/Libraries/Components/View/ViewAccessibility');
const NATIVE_ROLES = readFileSync(ROLE_TYPES_PATH, 'utf8')
  .match(/export type Role =([^;]+);/)[1]
  .match(/\w+/g);
const TEXT_TYPES = ['Text', 'TextInput'];

function findPropFaults({ type, props }) {
  const faults = [];
  if (props.role && !NATIVE_ROLES.includes(props.role)) {
    faults.push(`${type} has unknown role=${props.role}.`);
  }
  // Android's path parser throws on these, and a browser only logs them.
  if (/NaN|Infinity|undefined/.test(props.d ?? '')) {
    faults.push(`${type} has invalid d=${props.d}.`);
  }
  return faults;
}

/** What the test renderer accepts in a `toJSON()` tree, but a phone rejects. */
export function findNativeFaults(node, parentType = null) {
  if (typeof node === 'string') {
    return TEXT_TYPES.includes(parentType) ? [] : [`${parentType} has raw text "${node}".`];
  }
  const children = node.children ?? [];
  return [
    ...findPropFaults(node),
    ...children.flatMap((child) => findNativeFaults(child, node.type)),
  ];
}
