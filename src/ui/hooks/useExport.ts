import {useState} from 'react';
import {defineMessages} from 'react-intl';

import {exportFileName} from '../../core/formats/exporting/fileName';
import {PDF, type ExportFormat} from '../../core/formats/exporting/format';
import type {ReportSource} from '../../core/formats/report/model';
import {PlanProblem} from '../../core/plan/problem';
import type {Units} from '../../core/text/quantities';
import {files} from '../../device/files/files';
import type {PaperSize} from '../../device/files/paper';
import type {ExportRecord} from '../../device/storage/repository';
import {afterPaint} from '../afterPaint';
import {useOpenProject} from '../contexts/ProjectContext';
import {useServices} from '../contexts/ServicesContext';
import {useFormatter} from './useFormatter';

const m = defineMessages({
  notAnalysed: {
    id: 'export.notAnalysed',
    defaultMessage:
      'This plan could not be analysed, so there are no figures to export. Project JSON still works.',
  },
});

const PAPER_FOR: Record<Units, PaperSize> = {metric: 'A4', imperial: 'Letter'};

type Exporter = {
  /** Null if it fails, and `error` then says why. */
  run(format: ExportFormat): Promise<ExportRecord | null>;
  running: ExportFormat[];
  error: unknown;
  clearError(): void;
};

/** Exports the open project as it is in memory, whatever storage holds. */
export function useExport(): Exporter {
  const {store, analysis} = useOpenProject();
  const {library, preferences} = useServices();
  const format = useFormatter();
  const [running, setRunning] = useState<ExportFormat[]>([]);
  const [error, setError] = useState<unknown>(null);

  /** Waits out a stale analysis, then takes it with its plan in one step. */
  async function currentSource(): Promise<ReportSource> {
    while (analysis.results.getState().status === 'stale') {
      await new Promise<void>(resolve => {
        const stop = analysis.results.subscribe(() => {
          stop();
          resolve();
        });
      });
    }
    const results = analysis.results.getState();
    if (results.status !== 'current') throw new PlanProblem(m.notAnalysed);
    return {
      plan: store.getState().plan,
      analysis: results.analysis!,
      riskThresholds: preferences.getState().riskThresholds,
      format,
      date: new Date(),
    };
  }

  async function send(chosen: ExportFormat): Promise<ExportRecord> {
    const source = chosen.needsAnalysis ? await currentSource() : null;
    const plan = source?.plan ?? store.getState().plan;
    const content = chosen.needsAnalysis
      ? await chosen.write(source!)
      : chosen.write({plan});
    const {mimeType} = chosen;
    const name = exportFileName(format.intl, plan, chosen);

    if (mimeType === PDF.mimeType) {
      await files.print(name, content as string, PAPER_FOR[format.units]);
    } else {
      await files.share({name, mimeType, content});
    }

    return library.getState().addExport({
      projectId: plan.project.id,
      format: chosen.id,
      scenarioId: plan.project.activeScenarioId,
    });
  }

  function run(chosen: ExportFormat): Promise<ExportRecord | null> {
    setRunning(formats => [...formats, chosen]);
    return afterPaint()
      .then(() => send(chosen))
      .catch((reason: unknown) => {
        setError(reason);
        return null;
      })
      .finally(() =>
        setRunning(formats => formats.filter(one => one !== chosen)),
      );
  }

  return {run, running, error, clearError: () => setError(null)};
}
