const getStorageKey = (fileName) => `tablemoot.outboxFile.${fileName}`;

function readAsDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Keeps each file as a data URL in localStorage. */
export const outboxFiles = {
  async saveFile(fileName, sourceUri) {
    const response = await fetch(sourceUri);
    localStorage.setItem(getStorageKey(fileName), await readAsDataUrl(await response.blob()));
  },
  getFileUri: (fileName) => localStorage.getItem(getStorageKey(fileName)),
  deleteFile: (fileName) => localStorage.removeItem(getStorageKey(fileName)),
};
