/** Opens the browser's file dialog. Resolves with no files if the user cancels. */
export function chooseFiles(accept: string, isMultiple = false): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple: isMultiple });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}
