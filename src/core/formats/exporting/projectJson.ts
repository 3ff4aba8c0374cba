import {defineMessages} from '@formatjs/intl';

import {writeProjectFile} from '../projectFile';
import type {ExportFormat} from './format';

const m = defineMessages({
  title: {id: 'export.projectJson.title', defaultMessage: 'Project JSON'},
  description: {
    id: 'export.projectJson.description',
    defaultMessage: 'The whole project, as a backup or for another device',
  },
});

export const projectJson: ExportFormat = {
  id: 'project',
  ...m,
  extension: 'json',
  mimeType: 'application/json',
  needsAnalysis: false,
  write: ({plan}) => writeProjectFile(plan),
};
