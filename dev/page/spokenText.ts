/** react-native-web gives each outermost text a `dir`, and makes those inside it spans. */
const LABELLED_TEXT = ':is(div[dir], div[dir] span)[aria-label]:not([role])';

function giveRoles(changes: readonly MutationRecord[]): void {
  for (const parent of new Set(changes.map(({ target }) => target.parentElement)))
    parent?.querySelectorAll(LABELLED_TEXT).forEach((text) => text.setAttribute('role', 'note'));
}

/** A phone speaks any text's label. A browser does so only on an element that has a role. */
export function speakTextLabels(): void {
  new MutationObserver(giveRoles).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-label'],
  });
}
