import type { Size } from '@/domain/layout/fit-text';

/** CSS pixels that fit inside the margins of A4 and Letter paper in portrait. */
const PRINT_WIDTH = 640;
const PRINT_ROW_HEIGHT = 56;
const MAX_PRINT_HEIGHT = 760;

/** Reports the size of the grid's `body` on screen, and its size on paper for the duration of a print. */
export function watchGridSize(
  body: HTMLElement,
  totalWeight: number,
  signal: AbortSignal,
  onResize: (size: Size) => void,
): void {
  // A resize observer does not run for the printed layout, so that layout has a fixed size.
  const printSize = { width: PRINT_WIDTH, height: Math.min(totalWeight * PRINT_ROW_HEIGHT, MAX_PRINT_HEIGHT) };
  body.style.setProperty('--total-weight', String(totalWeight));
  body.style.setProperty('--print-width', `${printSize.width}px`);
  body.style.setProperty('--print-height', `${printSize.height}px`);

  const reportScreenSize = (): void => onResize(body.getBoundingClientRect());
  const observer = new ResizeObserver(reportScreenSize);
  observer.observe(body);
  window.addEventListener('beforeprint', () => onResize(printSize), { signal });
  window.addEventListener('afterprint', reportScreenSize, { signal });
  signal.addEventListener('abort', () => observer.disconnect());
}
