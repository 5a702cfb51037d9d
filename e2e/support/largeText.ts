import type {Page} from '@playwright/test';

/** Doubles all text off the glass as it appears, as a phone's largest text size does. */
export const doubleText = (page: Page) =>
  page.addInitScript(() => {
    new MutationObserver(() => {
      const fresh = Array.from(
        document.querySelectorAll('[dir=auto], [dir=auto] span, input'),
      ).filter(
        text =>
          !text.doubled &&
          !text.closest('[data-testid=hud-glass], [data-testid=pattern-glass]'),
      );
      const sizes = fresh.map(text => {
        const {fontSize, lineHeight} = getComputedStyle(text);
        return {
          fontSize: `${2 * parseFloat(fontSize)}px`,
          lineHeight: `${2 * parseFloat(lineHeight)}px`,
        };
      });
      fresh.forEach((text, index) => {
        text.doubled = true;
        Object.assign(text.style, sizes[index]);
      });
    }).observe(document, {childList: true, subtree: true});
  });

/** The text and controls that stick out of the screen's sides or out of their own box. */
export const overflowing = (page: Page): Promise<string[]> =>
  page.evaluate(() =>
    Array.from(document.querySelectorAll('[dir=auto], [role=button]'))
      .filter(part => part.offsetWidth && !part.closest('[aria-hidden=true]'))
      .filter(part => {
        const {left, right} = part.getBoundingClientRect();
        const mayHideText =
          part.matches('input') ||
          getComputedStyle(part).textOverflow === 'ellipsis';
        return (
          left < -1 ||
          right > innerWidth + 1 ||
          (!mayHideText && part.scrollWidth > part.offsetWidth + 1)
        );
      })
      .map(part => part.ariaLabel ?? part.textContent),
  );
