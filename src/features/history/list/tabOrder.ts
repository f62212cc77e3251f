import type { HostInstance, NativeSyntheticEvent } from 'react-native';

/** The ids of two empty views around the rows, from which the Tab key leaves the list. */
export const LIST_EDGES = { top: 'records-top', bottom: 'records-bottom' };

type KeyPress = NativeSyntheticEvent<{ readonly key: string; readonly shiftKey: boolean }>;

/** Props that send the Tab key to a row's neighbours, since reused rows are mounted in any order. */
export const tabOrder = (
  aboveId: string | undefined,
  belowId: string | undefined,
): { onKeyDown: (press: KeyPress) => void } => ({
  onKeyDown(press) {
    const { key, shiftKey } = press.nativeEvent;
    if (key !== 'Tab') return;
    const [rowId, edgeId] = shiftKey ? [aboveId, LIST_EDGES.top] : [belowId, LIST_EDGES.bottom];
    const next = press.currentTarget.ownerDocument?.getElementById(rowId ?? edgeId);
    (next as HostInstance | null | undefined)?.focus();
    if (rowId) press.preventDefault();
  },
});
