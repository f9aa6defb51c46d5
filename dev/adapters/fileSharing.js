/** Downloads the file that a phone would hand to the share sheet. */
export const fileSharing = {
  async shareJsonFile({ fileName, data }) {
    const url = URL.createObjectURL(new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
    URL.revokeObjectURL(url);
  },

  deleteSharedFile() {},
};
