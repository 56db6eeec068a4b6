/** Browser only: the file dialog, or on a phone with `capture` its camera app. */
export function chooseFiles(options: {
  multiple: boolean;
  capture?: 'environment';
}): Promise<Blob[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: 'image/*', hidden: true, multiple: options.multiple});
  if (options.capture) {
    input.setAttribute('capture', options.capture);
  }
  // Safari sends no event from an input that is outside the page.
  document.body.append(input);
  return new Promise<Blob[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
