import type {ReactElement} from 'react';
import {defineMessages} from 'react-intl';

import type {ExitFigures} from '../../core/analysis/evacuation/figures';
import {FigureRow} from '../components/FigureRow';
import {Notice} from '../components/Notice';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {colours} from '../theme';

const m = defineMessages({
  people: {id: 'exit.people', defaultMessage: 'People who leave by it'},
  undirected: {
    id: 'exit.people.undirected',
    description: 'When no stewards send people past their nearest exit',
    defaultMessage: '{people} if everybody takes their nearest exit.',
  },
  needed: {
    id: 'exit.neededWidth',
    description: 'For the people who use an exit to be out by the target time',
    defaultMessage: 'Width they need',
  },
  least: {
    id: 'exit.neededWidth.least',
    defaultMessage: 'The standard still asks for at least {width}.',
  },
  tooFar: {
    id: 'exit.neededWidth.none',
    defaultMessage: 'No width is enough: their walk alone misses the target.',
  },
});

const narrowing = defineMessages({
  obstacle: {
    id: 'exit.narrowed.obstacle',
    defaultMessage:
      'Only {usable} of {typed} counts: the room between the obstacles beside it is no wider.',
  },
  'barrier-end': {
    id: 'exit.narrowed.barrierEnd',
    defaultMessage:
      'Only {usable} of {typed} counts: the rest lies past the end of its barrier.',
  },
  'other-exit': {
    id: 'exit.narrowed.otherExit',
    defaultMessage:
      'Only {usable} of {typed} counts: it overlaps another exit, and they share that part.',
  },
});

type Props = {typedM: number; figures: ExitFigures; isCurrent: boolean};

/** How much of an exit counts, who uses it, and the width that they need. */
export function ExitUse({typedM, figures, isCurrent}: Props): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const {widthM, narrowedBy, people, nearestPeople, neededWidthM} = figures;
  const [usable, typed] = [widthM, typedM].map(metres => format.width(metres));
  const isShort = neededWidthM === null || neededWidthM > widthM;
  const leastM = useProject(({plan}) => plan.standard.minExitWidthM);
  const least =
    neededWidthM !== null && neededWidthM < leastM
      ? formatMessage(m.least, {width: format.limit('length', leastM)})
      : undefined;
  const quiet = isCurrent ? undefined : colours.quiet;
  return (
    <>
      {isCurrent && narrowedBy && usable !== typed && (
        <Notice
          tone="warning"
          testID="exit-narrowed"
          message={formatMessage(narrowing[narrowedBy], {usable, typed})}
        />
      )}
      {people + nearestPeople > 0 && (
        <FigureRow
          testID="exit-people"
          label={formatMessage(m.people)}
          value={format.people(people)}
          colour={quiet}
          note={
            nearestPeople === people
              ? undefined
              : formatMessage(m.undirected, {
                  people: format.people(nearestPeople),
                })
          }
        />
      )}
      {people > 0 && (
        <FigureRow
          testID="exit-needed-width"
          label={formatMessage(m.needed)}
          value={format.neededWidth(neededWidthM)}
          colour={quiet ?? (isShort ? colours.danger : undefined)}
          note={neededWidthM === null ? formatMessage(m.tooFar) : least}
        />
      )}
    </>
  );
}
