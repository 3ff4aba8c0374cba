import type {MessageDescriptor} from '@formatjs/intl';

import type {Plan} from '../../plan/records';
import type {ReportSource} from '../report/model';

type Content = string | Uint8Array;

export type ExportFormat = {
  /** Kept in export records, so it must never change. */
  id: string;
  title: MessageDescriptor;
  description: MessageDescriptor;
  /** Follows the project's name in the file's name. */
  suffix?: MessageDescriptor;
  extension: string;
  /** For `application/pdf`, `write` gives the HTML to print. */
  mimeType: string;
} & (
  | {
      needsAnalysis: true;
      write(source: ReportSource): Content | Promise<Content>;
    }
  | {needsAnalysis: false; write(source: {plan: Plan}): Content}
);

export const PDF = {extension: 'pdf', mimeType: 'application/pdf'};
