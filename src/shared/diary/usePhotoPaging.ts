import { useState } from 'react';

export interface PhotoPaging {
  index: number;
  /** While it is true, dragging moves the photo and not the pages. */
  isZoomed: boolean;
  /** Also zooms out. */
  setIndex: (index: number) => void;
  setIsZoomed: (isZoomed: boolean) => void;
}

/** The state that a photo pager shares with its controls. The index stays valid when `photoCount` shrinks. */
export function usePhotoPaging(photoCount: number, initialIndex = 0): PhotoPaging {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return {
    index: Math.max(Math.min(index, photoCount - 1), 0),
    isZoomed,
    setIndex(newIndex) {
      setIndex(newIndex);
      setIsZoomed(false);
    },
    setIsZoomed,
  };
}
