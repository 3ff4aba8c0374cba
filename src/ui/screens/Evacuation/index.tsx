import type {ReactElement} from 'react';

import {FindingsButton} from '../../components/FindingsButton';
import {Screen} from '../../components/Screen';
import {useAnalysis} from '../../hooks/useAnalysis';
import {Bottlenecks} from './Bottlenecks';
import {Exits} from './Exits';
import {SiteTime} from './SiteTime';
import {StandardFields} from './StandardFields';
import {ZoneTimes} from './ZoneTimes';

export function EvacuationScreen(): ReactElement {
  const {analysis, status} = useAnalysis();
  const count = analysis?.findings.length ?? 0;
  return (
    <Screen dock={count > 0 && <FindingsButton count={count} />}>
      <SiteTime site={analysis?.site} status={status} />
      {analysis && (
        <>
          <ZoneTimes zones={analysis.zones} status={status} />
          <Bottlenecks bottlenecks={analysis.bottlenecks} status={status} />
        </>
      )}
      <Exits figures={status === 'current' ? analysis?.exits : undefined} />
      <StandardFields />
    </Screen>
  );
}
