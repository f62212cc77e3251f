/** A node and all below it, in the trees that either widget library hands to native code. */
export const nodesOf = (node) =>
  node ? [node, ...[node.children ?? node.props.children].flat().flatMap(nodesOf)] : [];

/** The texts in reading order. One that iOS ticks reads as `timer(10:50)`, in UTC. */
export const textsOf = (tree) =>
  nodesOf(tree).flatMap(({ props: { text, title, date, dateStyle } }) =>
    date ? `${dateStyle}(${new Date(date).toISOString().slice(11, 16)})` : (text ?? title ?? []),
  );

export const modifiersOf = (tree, type) =>
  nodesOf(tree)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === type);
