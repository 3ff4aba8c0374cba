import {useEffect, useRef} from 'react';

import {cornersOf} from '../../../core/editing/objects';
import {boxOf, type Box} from '../../../core/geometry/planar';
import type {Position} from '../../../core/plan/records';
import {cameraFitting, cameraRevealing} from '../../map/camera/framing';
import {openBox} from '../../map/drawing/flatten';
import type {Insets, Viewport} from '../../map/types';
import {createViewport} from '../../map/viewport';
import {useEditor, useEditorState} from './state/EditorContext';
import {selectedObject} from './state/selecting';

// In pixels.
/** With less map than this above a keyboard, zooming out to fit helps nobody. */
const LEAST_ROOM = 120;
/** Round the shape, for its lengths and for the buttons at the map's foot. */
const SPARE = {x: 44, above: 8, below: 66};

/** How far the map was zoomed out to make room, and for what. */
type Loan = {fromZoom: number; toZoom: number; corners: Position[]};

function withSpare(box: Box, view: Viewport): Position[] {
  return [
    {x: box.minX - SPARE.x, y: box.minY - SPARE.above},
    {x: box.maxX + SPARE.x, y: box.maxY + SPARE.below},
  ].map(view.toPosition);
}

/**
 * Moves the map, if it must, so that the sheet does not hide the selection.
 * Zoom that this takes is given back when the sheet closes.
 * It waits while `insets` is null, for a sheet that has yet to give its height.
 */
export function useKeepInView(insets: Insets | null): void {
  const editor = useEditor();
  const wish = useEditorState(state => state.keepInView);
  const loan = useRef<Loan>(null);
  const met = useRef<typeof wish>(null);

  useEffect(() => {
    const map = editor.map.current;
    const view = map?.viewport();
    if (!map || !view || !insets) return;
    const object = selectedObject(editor);

    if (!object) {
      const owed = loan.current;
      loan.current = null;
      if (wish?.at && wish.centred) return map.moveTo(wish.at);
      if (wish?.at) return map.reveal([wish.at]);
      // Unless the user has zoomed since.
      if (!owed || Math.abs(view.zoom - owed.toZoom) > 0.2) return;
      const {zoom, toPosition} = createViewport(
        cameraFitting(owed.corners, view, owed.fromZoom),
        view,
      );
      if (zoom > view.zoom + 0.2) map.moveTo(toPosition(view.focus), zoom);
      return;
    }

    const open = openBox(view);
    if (!wish || open.maxY - open.minY < LEAST_ROOM) return;
    const corners = cornersOf(object);
    const box = boxOf(corners.map(view.toScreen));
    const isHuge =
      box.maxX - box.minX > view.width || box.maxY - box.minY > view.height;
    // Someone who has zoomed in on one part of a long fence wants that part.
    const places = wish.at && isHuge ? [wish.at] : withSpare(box, view);
    const toZoom = cameraRevealing(places, view)?.zoom ?? view.zoom;
    if (toZoom < view.zoom) {
      const fromZoom = loan.current?.fromZoom ?? view.zoom;
      loan.current = {fromZoom, toZoom, corners};
    }
    map.reveal(places);
    if (wish.isArrival && wish !== met.current) map.skipGlide();
    met.current = wish;
  }, [editor, wish, insets]);
}
