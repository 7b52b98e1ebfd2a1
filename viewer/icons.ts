const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

/** Strokes on a 24 × 24 grid. They are inline, because a request for a mark would tell the host that a link has it. */
const ICON_PATHS = {
  previous: 'M15 6 9 12l6 6',
  next: 'M9 6l6 6-6 6',
  test: 'M3 21l1.5-6L16 3.5 20.5 8 9 19.5z',
  changed: 'M20 7H4l4-4M4 7l4 4M4 17h16l-4-4M20 17l-4 4',
  added: 'M12 5v14M5 12h14',
  note: 'M4 4h10l6 6v10H4zM14 4v6h6',
};

export type IconName = keyof typeof ICON_PATHS;

export function createIcon(name: IconName): SVGElement {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  const path = document.createElementNS(SVG_NAMESPACE, 'path');
  path.setAttribute('d', ICON_PATHS[name]);
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon.append(path);
  return icon;
}
