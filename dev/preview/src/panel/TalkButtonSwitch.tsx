import { useState, type ReactElement } from 'react';
import { Switch } from './Switch';

/** Chromium's id of the mouse. Pointer capture refuses an id that is not a real pointer's. */
const MOUSE_POINTER_ID = 1;

/** Keeps the open chat's talk button pressed, which frees the mouse for another device's window. */
export function TalkButtonSwitch(): ReactElement {
  const [isOn, setIsOn] = useState(false);

  function handleChange(isPressed: boolean): void {
    const screen = document.querySelector('iframe')?.contentDocument;
    const button = screen?.querySelector('[data-testid="talk-button"]');
    if (button) dispatchPointerEvent(button, isPressed);
    setIsOn(isPressed && Boolean(button));
  }

  return <Switch label="Hold the talk button" isOn={isOn} onChange={handleChange} />;
}

function dispatchPointerEvent(target: Element, isPressed: boolean): void {
  const { x, y, width, height } = target.getBoundingClientRect();
  target.dispatchEvent(
    new PointerEvent(isPressed ? 'pointerdown' : 'pointerup', {
      pointerId: MOUSE_POINTER_ID,
      pointerType: 'mouse',
      buttons: isPressed ? 1 : 0,
      clientX: x + width / 2,
      clientY: y + height / 2,
    }),
  );
}
