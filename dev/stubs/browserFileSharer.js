/** Downloads the file, since the browser preview has no share sheet. */
export const browserFileSharer = {
  async shareCsv({ fileName, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
  },
};
