import type {ComponentType, ReactElement} from 'react';

import {findRecord} from '../../core/plan/edits';
import type {ObjectList, ObjectRef, RecordOf} from '../../core/plan/records';
import {useProject} from '../contexts/ProjectContext';
import {BarrierSheet} from './BarrierSheet';
import {CongestionSheet} from './CongestionSheet';
import {CorridorSheet} from './CorridorSheet';
import {ExitSheet} from './ExitSheet';
import type {FrameProps, SheetProps} from './SheetFrame';
import {StructureSheet} from './StructureSheet';
import {ZoneSheet} from './ZoneSheet';

/** Any object's fields and live figures, with the map still in use. */
export function ObjectSheet(frame: FrameProps): ReactElement | null {
  const {list, id}: ObjectRef = frame.target;
  const record = useProject(({plan}) => findRecord(plan, list, id));
  if (!record) return null;
  const Body = SHEETS[list];
  // The key keeps one object's half-typed text out of the next one's fields.
  return <Body key={id} record={record as never} frame={frame} />;
}

const SHEETS: {[L in ObjectList]: ComponentType<SheetProps<RecordOf<L>>>} = {
  zones: ZoneSheet,
  structures: StructureSheet,
  barriers: BarrierSheet,
  exits: ExitSheet,
  congestionPoints: CongestionSheet,
  corridors: CorridorSheet,
};
