import type { PhotoLibrary } from '@/src/types/services';

import type { PhoneState } from './phoneState';

const REFERENCE_PREFIX = 'fake-photo:';
const PHOTOS_PER_PICK = 2;

/** A generated landscape, different for each number. */
function createPhotoUri(photoNumber: number): string {
  const hue = 45 + ((photoNumber * 47) % 80);
  const furrows = Array.from(
    { length: 13 },
    (_, index) => `M${280 + index * 20} 330L${-800 + index * 200} 600`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 800 600">
    <rect width="800" height="600" fill="hsl(205,70%,80%)"/>
    <circle cx="${160 + ((photoNumber * 170) % 480)}" cy="120" r="46" fill="hsl(50,100%,88%)"/>
    <path d="M0 290Q200 200 420 280T800 250V340H0Z" fill="hsl(130,22%,42%)"/>
    <rect y="330" width="800" height="270" fill="hsl(${hue},45%,48%)"/>
    <path d="${furrows.join('')}" stroke="hsl(${hue},40%,36%)" stroke-width="7"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

export function createFakePhotoLibrary(state: PhoneState): PhotoLibrary {
  return {
    getAccess: async () => state.photoAccess,
    async requestAccess() {
      if (state.photoAccess === 'undetermined') state.photoAccess = state.promptResponse;
      return state.photoAccess;
    },
    pickPhotos: async () =>
      Array.from({ length: PHOTOS_PER_PICK }, () => `${REFERENCE_PREFIX}${++state.pickedPhotoCount}`),
    async resolvePhoto(reference) {
      const photoNumber = Number(reference.slice(REFERENCE_PREFIX.length));
      return photoNumber > state.deletedPhotoCount ? createPhotoUri(photoNumber) : null;
    },
    // Every fake photo is a library asset, so there are no copies.
    deleteUnreferencedCopies: () => Promise.resolve(),
  };
}
