import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { savedImages } from '../stand-ins/photo-library';

export function SavedImageSection(): ReactElement {
  const { urls } = useStore(savedImages);
  return (
    <section>
      <h2>Saved images</h2>
      {urls.length === 0 && <p>None since the page loaded.</p>}
      <div className="buttons">
        {urls.map((url, index) => (
          <a key={url} href={url} target="_blank">
            <img src={url} alt={`Saved image ${urls.length - index}`} />
          </a>
        ))}
      </div>
    </section>
  );
}
