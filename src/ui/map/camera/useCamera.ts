import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useState,
} from 'react';
import {AccessibilityInfo} from 'react-native';

import {planPositions} from '../../../core/geometry/objectGeometry';
import {footerRoom} from '../MapFooter';
import type {Camera, Insets, PlanMapProps, Size, Viewport} from '../types';
import {cameraPinning, NO_INSETS} from '../viewport';
import {
  createCameraControl,
  type CameraControl,
  type CameraState,
} from './cameraControl';
import {cameraFitting, cameraRevealing, clearOf} from './framing';

/** A fitted site always keeps clear of the scale bar. */
function uncovered(view: Viewport, covered: Partial<Insets> = {}): Viewport {
  const bottom = Math.max(covered.bottom ?? 0, footerRoom());
  return clearOf(view, {...covered, bottom});
}

/** Ties a camera to the map's size, its callbacks and its ref. */
export function useCamera(
  props: PlanMapProps,
  size: Size | null,
): CameraControl {
  const {ref, plan, initialCamera, insets = NO_INSETS} = props;
  const {top, right, bottom, left} = insets;
  const [control] = useState(createCameraControl);

  const open = useEffectEvent((blank: Viewport): Camera => {
    if (initialCamera !== 'fit') return initialCamera;
    const {centre, zoom} = plan.project;
    const positions = planPositions(plan);
    return positions.length > 0
      ? cameraFitting(positions, uncovered(blank))
      : {centre: [centre.lng, centre.lat], zoom};
  });

  const report = useEffectEvent(
    ({viewport, moving}: CameraState, before: CameraState): void => {
      if (!viewport) return;
      if (viewport !== before.viewport) props.onViewportChange?.(viewport);
      if (before.moving && !moving) {
        props.onCameraRest?.({centre: viewport.centre, zoom: viewport.zoom});
      }
    },
  );

  useLayoutEffect(
    () => control.store.subscribe((now, before) => report(now, before)),
    [control],
  );
  useLayoutEffect(() => {
    if (size)
      control.resize(size, {top, right, bottom, left}, blank => open(blank));
  }, [control, size, top, right, bottom, left]);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(control.setReducedMotion);
    return control.dispose;
  }, [control]);

  useImperativeHandle(ref, () => {
    const glide = (choose: (from: Viewport) => Camera | null): void => {
      const from = control.destination();
      const camera = from && choose(from);
      if (camera) control.glideTo(camera);
    };
    return {
      viewport: control.current,
      moveTo: (position, zoom) =>
        glide(from =>
          cameraPinning(position, from.focus, zoom ?? from.zoom, from),
        ),
      fit: (positions = planPositions(plan), covered) =>
        glide(from => cameraFitting(positions, uncovered(from, covered))),
      reveal: positions => glide(from => cameraRevealing(positions, from)),
      skipGlide() {
        const camera = control.destination();
        if (camera && camera !== control.current()) control.jumpTo(camera);
      },
      zoomBy: levels =>
        glide(from =>
          cameraPinning(
            from.toPosition(from.focus),
            from.focus,
            from.zoom + levels,
            from,
          ),
        ),
    };
  }, [control, plan]);

  return control;
}
