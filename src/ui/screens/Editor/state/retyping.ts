import {defineMessages} from 'react-intl';

import {onlyThese} from '../../../../core/editing/group';
import {
  isStructureKind,
  retype,
  type AreaType,
} from '../../../../core/editing/retype';
import {sumOf} from '../../../../core/lists';
import type {ObjectRef} from '../../../../core/plan/records';
import {noteFormChange} from '../../../hooks/formChanges';
import type {Editor} from './editorStore';
import {changeGroup, groupRefs} from './grouping';
import {attempt, carryOut} from './outcomes';

const m = defineMessages({
  title: {id: 'retype.title', defaultMessage: 'A structure holds nobody'},
  label: {id: 'retype.confirm', defaultMessage: 'Remove the people'},
  detail: {
    id: 'retype.detail',
    defaultMessage:
      'A population of {people} will no longer be counted. Undo brings it back.',
  },
});

/** Goes ahead, but first asks if that would take people out of the plan. */
function keepingPeople(
  {store, project, intl}: Editor,
  refs: ObjectRef[],
  type: AreaType,
  proceed: () => void,
): void {
  const {zones} = onlyThese(project.getState().plan, refs);
  const people = sumOf(zones, zone => zone.population);
  if (people === 0 || !isStructureKind(type)) return proceed();
  const choose = (): null => {
    proceed();
    return null;
  };
  store.setState({
    prompt: {
      kind: 'question',
      title: m.title,
      values: {people: intl.formatNumber(people)},
      answers: [
        {icon: 'no-accounts', label: m.label, detail: m.detail, choose},
      ],
    },
  });
}

export function retypeSelected(editor: Editor, type: AreaType): void {
  const ref = editor.store.getState().selection;
  if (!ref) return;
  keepingPeople(editor, [ref], type, () =>
    attempt(editor, () => {
      const before = editor.project.getState().plan;
      const {plan, refs} = retype(before, [ref], type, editor.intl);
      carryOut(editor, {kind: 'change', plan, select: refs[0]!});
      // The shape is where it was, so the map need not move.
      if (refs[0]!.id === ref.id) editor.store.setState({keepInView: null});
      noteFormChange();
    }),
  );
}

export function retypeGroup(editor: Editor, type: AreaType): void {
  keepingPeople(editor, groupRefs(editor), type, () =>
    changeGroup(editor, (plan, refs) => retype(plan, refs, type, editor.intl)),
  );
}
