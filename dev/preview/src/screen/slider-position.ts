/**
 * The web build of @react-native-community/slider loses its x position if it renders while it is
 * being measured, which offsets every value. A window resize event makes it measure again.
 */
export function remeasureSlidersOnPress(): void {
  document.addEventListener('pointerdown', ({ target }) => {
    if (target instanceof Element && target.closest('[role="slider"]')) {
      dispatchEvent(new Event('resize'));
    }
  });
}
