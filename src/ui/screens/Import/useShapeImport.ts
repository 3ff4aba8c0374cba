import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';

import {
  addShapes,
  type ShapeImport,
} from '../../../core/formats/importing/addShapes';
import {projectFromShapes} from '../../../core/formats/importing/projectFromShapes';
import type {ShapeFile} from '../../../core/formats/importing/readFile';
import type {Use} from '../../../core/formats/importing/uses';
import type {Plan} from '../../../core/plan/records';
import {afterPaint} from '../../afterPaint';
import {useDefaultStandard} from '../../hooks/useDefaultStandard';

/** Without a plan to add to, the shapes make a new project. */
export type Choices = {into: Plan | null; uses: Record<string, Use>};

type Outcome = {choices: Choices; result?: ShapeImport; error?: unknown};

/** What the import would give. It lags: compare its `choices` with yours. */
export function useShapeImport(
  file: ShapeFile,
  fileName: string,
  choices: Choices,
): Outcome | null {
  const intl = useIntl();
  const standard = useDefaultStandard();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  useEffect(() => {
    let wanted = true;
    const {into, uses} = choices;
    const options = {intl, uses, fileName, standard};
    afterPaint()
      .then(() => {
        if (!wanted) return;
        const result = into
          ? addShapes(file, into, options)
          : projectFromShapes(file, options);
        setOutcome({choices, result});
      })
      .catch((error: unknown) => setOutcome({choices, error}));
    return () => {
      wanted = false;
    };
  }, [file, fileName, choices, intl, standard]);

  return outcome;
}
