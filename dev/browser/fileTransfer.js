/** Resolves to the File that the user picks, or to null on cancel. */
export function pickBrowserFile(accept = '') {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadFile(fileName, chunks) {
  const href = URL.createObjectURL(new Blob(chunks));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
