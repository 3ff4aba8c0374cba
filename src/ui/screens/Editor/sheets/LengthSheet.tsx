import {useState, type ReactElement} from 'react';

import type {LengthQuestion} from '../../../../core/editing/outcome';
import {describeProblem, PlanProblem} from '../../../../core/plan/problem';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {NumberField} from '../../../components/NumberField';
import {Sheet} from '../../../components/Sheet';
import {useFormatter} from '../../../hooks/useFormatter';
import {useEditor} from '../state/EditorContext';
import {carryOut} from '../state/outcomes';

type Props = {question: LengthQuestion; onClose: () => void};

/** Asks for one length, and stays open with the reason if it will not do. */
export function LengthSheet({question, onClose}: Props): ReactElement {
  const format = useFormatter();
  const {intl} = format;
  const editor = useEditor();
  const [metres, setMetres] = useState(question.metres);
  const [isValid, setValid] = useState(true);
  const [problem, setProblem] = useState<PlanProblem | null>(null);

  function submit(): void {
    if (!isValid) return;
    try {
      carryOut(editor, question.answer(metres));
    } catch (error) {
      if (!(error instanceof PlanProblem)) throw error;
      setProblem(error);
    }
  }

  return (
    <Sheet
      title={intl.formatMessage(question.title)}
      onClose={onClose}
      holdOpen={metres !== question.metres}
      testID="editor.lengthSheet"
      dock={
        <Button
          label={intl.formatMessage(question.action)}
          disabled={!isValid}
          onPress={submit}
        />
      }>
      <NumberField
        label={intl.formatMessage(question.label)}
        quantity="length"
        rule="lengthM"
        value={metres}
        onChange={value => {
          setMetres(value);
          setProblem(null);
        }}
        onValidity={setValid}
        onSubmit={submit}
        autoFocus
      />
      {problem && (
        <Notice tone="danger" message={describeProblem(format, problem)} />
      )}
    </Sheet>
  );
}
