import { useRef } from 'react';

/** Wraps `submit`, which returns whether it succeeded, so that a double tap cannot run it again after a success. */
export function useSubmitOnce(): (submit: () => boolean) => void {
  const hasSucceededRef = useRef(false);
  return (submit) => {
    if (!hasSucceededRef.current) hasSucceededRef.current = submit();
  };
}
