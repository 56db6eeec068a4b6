import {
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type PointerEvent,
  type ReactElement,
} from 'react';
import {boundShift, boundZoom, indexAfterSwipe, TAP_ZOOM} from './photos/zoomRules';
import type {PhotoPagerProps} from './twinProps';

interface Point {
  x: number;
  y: number;
}

const AT_REST = {zoom: 1, x: 0, y: 0};
const apart = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y) || 1;

function Page({count, index, onIndex, renderPhoto}: PhotoPagerProps): ReactElement {
  const [place, setPlace] = useState(AT_REST);
  const fingers = useRef(new Map<number, Point>());

  const move = (frame: Element, zoomBy: number, by: Point = {x: 0, y: 0}): void =>
    setPlace(now => {
      const zoom = boundZoom(now.zoom * zoomBy);
      const swiping = zoom === 1 && zoomBy === 1;
      return {
        zoom,
        x: swiping ? now.x + by.x : boundShift(now.x + by.x, frame.clientWidth, zoom),
        y: boundShift(now.y + by.y, frame.clientHeight, zoom),
      };
    });

  const press = (event: PointerEvent): void => {
    event.currentTarget.setPointerCapture(event.pointerId);
    fingers.current.set(event.pointerId, {x: event.clientX, y: event.clientY});
  };

  const drag = ({pointerId, clientX: x, clientY: y, currentTarget}: PointerEvent): void => {
    const before = fingers.current.get(pointerId);
    if (!before) {
      return;
    }
    fingers.current.set(pointerId, {x, y});
    const other = [...fingers.current].find(([id]) => id !== pointerId)?.[1];
    if (other) {
      move(currentTarget, apart({x, y}, other) / apart(before, other));
    } else {
      move(currentTarget, 1, {x: x - before.x, y: y - before.y});
    }
  };

  const lift = ({pointerId}: PointerEvent): void => {
    fingers.current.delete(pointerId);
    if (place.zoom === 1) {
      setPlace(AT_REST);
      const next = indexAfterSwipe(index, count, place.x);
      if (next !== index) {
        onIndex(next);
      }
    }
  };

  return (
    <div
      style={FRAME}
      onPointerDown={press}
      onPointerMove={drag}
      onPointerUp={lift}
      onPointerCancel={lift}
      onWheel={event => move(event.currentTarget, Math.exp(-event.deltaY / 300))}
      onDoubleClick={() => setPlace(place.zoom > 1 ? AT_REST : {...AT_REST, zoom: TAP_ZOOM})}
    >
      <div
        style={{...PHOTO, transform: `translate(${place.x}px, ${place.y}px) scale(${place.zoom})`}}
      >
        {renderPhoto(index)}
      </div>
    </div>
  );
}

export function PhotoPager(props: PhotoPagerProps): ReactElement {
  const {count, index, onIndex} = props;
  useEffect(() => {
    const turn = ({key}: KeyboardEvent): void => {
      const next = {ArrowLeft: index - 1, ArrowRight: index + 1}[key];
      if (next !== undefined && next >= 0 && next < count) {
        onIndex(next);
      }
    };
    document.addEventListener('keydown', turn);
    return () => document.removeEventListener('keydown', turn);
  }, [count, index, onIndex]);

  return <Page key={index} {...props} />;
}

const FRAME: CSSProperties = {
  flex: 1,
  position: 'relative',
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
};
const PHOTO: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  pointerEvents: 'none',
};
