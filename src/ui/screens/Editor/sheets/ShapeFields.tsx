import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {setEdgeLength} from '../../../../core/editing/corners';
import {
  isCircle,
  isZone,
  pathsOf,
  type MapObject,
} from '../../../../core/editing/objects';
import {lengthOf} from '../../../../core/editing/paths';
import {
  rectangleSize,
  resizeRectangle,
} from '../../../../core/editing/rectangle';
import {putRecord} from '../../../../core/plan/edits';
import {FIELD_LABELS} from '../../../../core/plan/fieldLabels';
import type {PlanProblem} from '../../../../core/plan/problem';
import {terms} from '../../../../core/text/words';
import {NumberField} from '../../../components/NumberField';
import {Row} from '../../../components/Row';
import type {EditStep} from '../../../state/projectStore';
import {useEditor} from '../state/EditorContext';
import {selectedObject} from '../state/selecting';

const m = defineMessages({
  angle: {id: 'editor.angle', defaultMessage: 'Angle'},
});

const FIRST_EDGE = {path: 0, index: 0};

type Typed = (value: number, step: EditStep) => PlanProblem | null;

/** The sizes that can be typed: a rectangle's, a circle's or a straight line's. */
export function ShapeFields({
  object,
}: {
  object: MapObject;
}): ReactElement | null {
  const {formatMessage} = useIntl();
  const editor = useEditor();

  const typed =
    (change: (object: MapObject, value: number) => MapObject): Typed =>
    (value, step) => {
      const {list} = editor.store.getState().selection!;
      const changed = change(selectedObject(editor)!, value);
      editor.store.setState({keepInView: {}});
      return editor.project
        .getState()
        .edit(plan => putRecord(plan, list, changed), step);
    };

  const size = rectangleSize(object);
  if (size) {
    return (
      <Row>
        <NumberField
          label={formatMessage(terms.width)}
          quantity="length"
          rule="widthM"
          value={size.widthM}
          onChange={typed((zone, widthM) => resizeRectangle(zone, {widthM}))}
        />
        <NumberField
          label={formatMessage(terms.length)}
          quantity="length"
          rule="lengthM"
          value={size.lengthM}
          onChange={typed((zone, lengthM) => resizeRectangle(zone, {lengthM}))}
        />
        <NumberField
          label={formatMessage(m.angle)}
          quantity="angle"
          value={size.angle}
          onChange={typed((zone, angle) => resizeRectangle(zone, {angle}))}
        />
      </Row>
    );
  }

  const onChange = typed((shape, metres) =>
    setEdgeLength(shape, FIRST_EDGE, metres),
  );
  if (isCircle(object)) {
    return (
      <NumberField
        label={formatMessage(FIELD_LABELS.radiusM)}
        quantity="length"
        rule="radiusM"
        value={object.radiusM}
        onChange={onChange}
      />
    );
  }
  const path = pathsOf(object)[0]!;
  if (isZone(object) || path.corners.length !== 2) return null;
  return (
    <NumberField
      label={formatMessage(terms.length)}
      quantity="length"
      rule="lengthM"
      value={lengthOf(path)}
      onChange={onChange}
    />
  );
}
