/** The web stack removes a covered screen from the layout, so its list would lose the position that a phone keeps. */
export function keepCoveredScreensInLayout(): void {
  const textContent = '[inert][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
