// How far a pointer reaches, in pixels. A finger hides what it aims at.
export const SNAP_PIXELS = {touch: 14, mouse: 10, crosshair: 8};
export const SELECT_PIXELS = {touch: 14, mouse: 6};
export const HANDLE_PIXELS = {touch: 24, mouse: 16};
