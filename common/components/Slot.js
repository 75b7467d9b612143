import useRuntime from '../hooks/useRuntime';

/** Renders, with these props, the components that higher features registered under `name`. */
export default function Slot({ name, ...props }) {
  const entries = useRuntime().slots.get(name) ?? [];
  return entries.map(({ component: Component }, index) => <Component key={index} {...props} />);
}
