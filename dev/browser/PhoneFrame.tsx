import { useRef, type ReactElement } from 'react'

/** An iframe gives modals and `useWindowDimensions` the size of a phone. */
export function PhoneFrame(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null)

  function openMenu(): void {
    iframeRef.current?.contentWindow?.purrlapse?.view.setState({ isMenuOpen: true })
  }

  return (
    <main className="frame-page">
      <div className="phone">
        <iframe ref={iframeRef} allow="camera" src="/?hideMenuButton" title="Purrlapse" />
      </div>
      <button onClick={openMenu} type="button">
        Dev menu
      </button>
    </main>
  )
}
