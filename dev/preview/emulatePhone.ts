const MAX_TAP_DISTANCE = 10;
const PHONE_STYLES = `
  input:focus { outline: none; }
  input { min-width: 0; }
  * { scrollbar-width: none; }
  #root { user-select: none; -webkit-font-smoothing: antialiased; }
  @media (min-width: 600px) {
    body { display: flex; align-items: center; justify-content: center; background: #d9d6cf; }
    #root {
      flex: none;
      width: 390px;
      height: min(844px, 100% - 32px);
      overflow: hidden;
      border-radius: 32px;
      box-shadow: 0 16px 48px #0003;
    }
  }
`;

/** Makes the page look and behave like a phone. */
export function emulatePhone(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);

  // On a phone, pressing a button leaves the focus in the text field.
  document.addEventListener('mousedown', (event) => {
    const isButton =
      event.target instanceof Element && event.target.closest('button, [role=radio]');
    if (isButton) event.preventDefault();
  });

  // On a phone, a swipe does not end in a tap.
  let pressStartX = 0;
  document.addEventListener('pointerdown', (event) => (pressStartX = event.clientX));
  document.addEventListener(
    'click',
    (event) => {
      const isSwipe = event.detail > 0 && Math.abs(event.clientX - pressStartX) > MAX_TAP_DISTANCE;
      if (isSwipe) event.stopPropagation();
    },
    { capture: true },
  );
}
