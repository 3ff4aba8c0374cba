import {updateRecord} from '../../core/plan/edits';
import type {PlanProblem} from '../../core/plan/problem';
import type {RecordList, RecordOf} from '../../core/plan/records';
import {useProject} from '../contexts/ProjectContext';
import type {EditStep} from '../state/projectStore';

type Bind<Record> = <Key extends keyof Record>(
  key: Key,
) => {
  value: Record[Key];
  onChange: (value: Record[Key], step?: EditStep) => PlanProblem | null;
};

/** Ties fields to one record: `<NumberField {...bind('widthM')} />`. */
export function useRecordEdit<L extends RecordList>(
  list: L,
  record: RecordOf<L>,
): Bind<RecordOf<L>> {
  const edit = useProject(state => state.edit);
  return key => ({
    value: record[key],
    onChange: (value, step) => {
      const changes: Partial<RecordOf<L>> = {};
      changes[key] = value;
      return edit(plan => updateRecord(plan, list, record.id, changes), step);
    },
  });
}
