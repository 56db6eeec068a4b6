/** Browser only: the file dialog, or on a phone with `capture` its camera app. */
export function chooseFiles(options: {
  multiple?: boolean;
  /** Pictures, unless it says otherwise. */
  accept?: string;
  capture?: 'environment';
}): Promise<File[]> {
  const input = document.createElement('input');
  const {accept = 'image/*', multiple = false} = options;
  Object.assign(input, {type: 'file', accept, hidden: true, multiple});
  if (options.capture) {
    input.setAttribute('capture', options.capture);
  }
  // Safari sends no event from an input that is outside the page.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
