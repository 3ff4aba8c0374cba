import {createIntl} from '@formatjs/intl';

import messages from '../../../messages/es.json';
import {DEFAULT_STANDARD, SHIPPED_STANDARDS} from '../plan/standards';
import {english} from './english';
import {standardName} from './standardName';

const spanish = createIntl({locale: 'es', messages});

test.each(SHIPPED_STANDARDS)('$name is translated, also in a copy', shipped => {
  const copy = {...shipped, id: 'own', projectId: 'project'};
  expect(standardName(english, copy)).toBe(shipped.name);
  expect(standardName(spanish, copy)).not.toBe(shipped.name);
});

test('a name that the user typed stays as it is', () => {
  const renamed = {...DEFAULT_STANDARD, name: 'Borough rules'};
  expect(standardName(spanish, renamed)).toBe('Borough rules');
});

test.each([{targetClearMin: 30}, {loseWorstExit: false}, {policies: []}])(
  'a shipped name with %j says that it is modified',
  changes => {
    expect(standardName(english, {...DEFAULT_STANDARD, ...changes})).toBe(
      'Planning default (modified)',
    );
  },
);
