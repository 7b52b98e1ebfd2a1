import './share-sheet-overlay.css';

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { sharedTextState } from '../stand-ins/share-sheet';

export function ShareSheetOverlay(): ReactElement | null {
  const text = useStore(sharedTextState);
  if (text === null) return null;
  return (
    <div className="share-sheet">
      <section role="dialog" aria-label="System share sheet">
        <h2>System share sheet</h2>
        <textarea aria-label="Shared text" readOnly rows={5} value={text} onFocus={(event) => event.target.select()} />
        <button onClick={() => sharedTextState.setState(null)}>Done</button>
      </section>
    </div>
  );
}
