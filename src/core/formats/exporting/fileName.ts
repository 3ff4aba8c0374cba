import {scenarioOf} from '../../plan/edits';
import type {Plan} from '../../plan/records';
import type {TextIntl} from '../../text/formatter';
import {scenarioName} from '../../text/scenarioName';
import type {ExportFormat} from './format';

/** With a suffix, these keep a name within the 255 bytes of most file systems. */
const MAX_PART_LENGTH = 40;
const MAX_SCENARIO_LENGTH = 28;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

function safePart(text: string, length: number = MAX_PART_LENGTH): string {
  const words = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
  // Cut by UTF-16 units, which take at most 3 bytes each, but not within a letter.
  const start = words.replace(/^-/, '').slice(0, length);
  return start.replace(/[\ud800-\udbff]$/, '').replace(/-$/, '');
}

/** Letters, digits and hyphens only: `../a/b` becomes `a-b`. */
export function safeFileName(
  projectName: string,
  suffix: string,
  extension: string,
  scenario: string = '',
): string {
  const name = safePart(projectName);
  const stem = name && !WINDOWS_DEVICE.test(name) ? name : `plan-${name}`;
  const parts = [
    safePart(stem),
    safePart(scenario, MAX_SCENARIO_LENGTH),
    safePart(suffix),
  ];
  return `${parts.filter(Boolean).join('-')}.${extension}`;
}

/** A file with figures names their scenario, unless the plan has no other. */
export function exportFileName(
  intl: TextIntl,
  plan: Plan,
  {suffix, extension, needsAnalysis}: ExportFormat,
): string {
  const {project, scenarios} = plan;
  const scenario =
    needsAnalysis && scenarios.length > 1
      ? scenarioName(intl, scenarios, scenarioOf(plan))
      : '';
  const ending = suffix ? intl.formatMessage(suffix) : '';
  return safeFileName(project.name, ending, extension, scenario);
}
