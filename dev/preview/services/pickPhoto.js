import {createPhoto} from '../../../web/src/services/photos';

/** Stands in for the photo library with the browser's file chooser. */
export function pickPhoto() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';

  return new Promise(resolve => {
    input.addEventListener('change', () =>
      resolve(createPhoto(input.files[0])),
    );
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}
