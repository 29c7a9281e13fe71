/**
 * Names each open dialog after its first heading, or else its first field. The sheet library passes
 * no label to its modal, which a phone's screen reader does not need and a browser's does.
 */
export function startNamingDialogs(): void {
  new MutationObserver(() => {
    for (const dialog of document.querySelectorAll('[aria-modal]')) {
      const headingText = dialog.querySelector('[role="heading"]')?.textContent
      dialog.ariaLabel = headingText ?? dialog.querySelector('input')?.ariaLabel ?? null
    }
  }).observe(document.body, { childList: true, subtree: true })
}
