import type {ReactNode, Ref} from 'react';

import type {
  Analysis,
  CapacityAnalysis,
  ZoneCapacity,
} from '../../core/analysis/results';
import type {Box} from '../../core/geometry/planar';
import type {ObjectRef, Plan, Position} from '../../core/plan/records';
import type {IconName} from '../components/Icon';

/** Pixels right of and below the map's top left corner. */
export type ScreenPoint = {x: number; y: number};
export type Size = {width: number; height: number};
/** How far bars, sheets and panels reach over each edge of the map. */
export type Insets = {top: number; right: number; bottom: number; left: number};

/** The middle of the whole view, and a Web Mercator zoom. North is up. */
export type Camera = {centre: Position; zoom: number};

/** What the map shows at one moment. Overlays get it from `useViewport()`. */
export type Viewport = Camera &
  Size & {
    insets: Insets;
    /** The middle of what the insets leave: where a crosshair belongs. */
    focus: ScreenPoint;
    metresPerPixel: number;
    toScreen: (position: Position) => ScreenPoint;
    toPosition: (point: ScreenPoint) => Position;
  };

export type MapTouch = {
  point: ScreenPoint;
  position: Position;
  pointer: 'touch' | 'mouse';
  viewport: Viewport;
};

/** A claimed drag finishes with exactly one call of `end` or `cancel`. */
export type MapDrag = {
  /** First called once the finger has moved too far for a tap. */
  move: (touch: MapTouch) => void;
  end: (touch: MapTouch) => void;
  /** A second finger came down, or it was a tap after all (`onTap` follows). */
  cancel: () => void;
};

/** Something drawn on the ground. Strokes and dashes are in pixels. */
export type MapShape = {
  key: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: number[];
} & (
  | {kind: 'area'; rings: Position[][]; fill?: string}
  | {kind: 'line'; points: Position[]}
);

/** An icon, a title, a second line, or any of them, on a small plate. */
export type Tag = {
  icon?: IconName;
  title?: string;
  detail?: string;
  /** A third line, for why something fails. */
  note?: string;
  /** Cuts a long title short, at about the width of a density. */
  narrow?: boolean;
  /** No plate without it. */
  fill?: string;
  ink: string;
};
export type Placement = {tag: Tag; centre: ScreenPoint};
/** What a label is laid out in. */
export type Room = {
  view: Viewport;
  /** The part of the view that the user can see. */
  open: Box;
  sizeOf: (tag: Tag) => Size;
};

/** Offers its placements best first; it is left out when none is free. */
export type Label = {
  key: string;
  placements: (room: Room) => Iterable<Placement>;
  /** Of a mark: placed before the labels of failing zones, and other marks after them. */
  isUrgent?: boolean;
  /** Room that later labels leave free, for something drawn over them. */
  reserves?: (view: Viewport) => Box[];
};

/** The ids of zones to outline as failing, each with any reason for its label to give. */
export type Failures = Map<string, string | null>;

export type PlanMapHandle = {
  /** Null until the map has been laid out. */
  viewport: () => Viewport | null;
  /** Glides until the position is at the viewport's focus. */
  moveTo: (position: Position, zoom?: number) => void;
  /** Shows all of the positions, or of the plan, inside the insets and clear of `covered`. */
  fit: (positions?: Position[], covered?: Partial<Insets>) => void;
  /** Moves only if it must, and as little as it can, to uncover these. */
  reveal: (positions: Position[]) => void;
  zoomBy: (levels: number) => void;
  /** Puts the camera where it is gliding to. */
  skipGlide: () => void;
};

export type PlanMapProps = {
  ref?: Ref<PlanMapHandle>;
  plan: Plan;
  capacity: CapacityAnalysis;
  /** Turns failing corridors red, and marks exits that lead nowhere. */
  analysis?: Analysis | null;
  /** Full-strength risk colours. */
  heat?: boolean;
  /** Placed before the plan's own labels, which then keep clear of them. */
  marks?: Label[];
  failures?: Failures;
  /** Laid over the zones, and under all that stands on them. */
  shading?: MapShape[];
  /** Read once. 'fit' opens on the whole site. */
  initialCamera: Camera | 'fit';
  /** The plan in mid-drag. Only records that differ from `plan` are redrawn. */
  preview?: Plan | null;
  /** The dragged zone's live figures, for its colour and label. */
  previewFigures?: ZoneCapacity | null;
  /** Shapes over the plan that may change on every frame. */
  draft?: MapShape[];
  /** Outlined; an exit also lights up its zones. */
  selection?: ObjectRef | null;
  /** The scale bar and the attribution stay inside these. */
  insets?: Insets;
  /** What buttons cover of the part inside the insets. Labels keep clear of it. */
  buttonsOver?: (open: Box) => Box[];
  onTap?: (touch: MapTouch) => void;
  /**
   * Asked when one finger or the left button comes down. Null leaves the drag
   * to pan the map. Two fingers, the wheel and other buttons always move it.
   */
  claimDrag?: (touch: MapTouch) => MapDrag | null;
  /** The mouse moved with no button down; null when it left the map. */
  onHover?: (touch: MapTouch | null) => void;
  /** On every frame that the camera moves, and when size or insets change. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Once the camera has come to rest: the moment to save it. */
  onCameraRest?: (camera: Camera) => void;
  /** Like `children`, but between the plan and its labels. */
  underLabels?: ReactNode;
  /** Handles and hints. They fill the map, take no touches, and may `useViewport()`. */
  children?: ReactNode;
};
