export interface Size {
  width: number;
  height: number;
}

/** The middle of a picture that a view shows when the picture is scaled to cover it. */
export function visiblePart(picture: Size, view: Size): Size & {x: number; y: number} {
  const scale = Math.max(view.width / picture.width, view.height / picture.height);
  const {width, height} =
    scale > 0 ? {width: view.width / scale, height: view.height / scale} : picture;
  return {x: (picture.width - width) / 2, y: (picture.height - height) / 2, width, height};
}
