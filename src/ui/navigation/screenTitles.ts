import {defineMessages} from 'react-intl';

export const screenTitles = defineMessages({
  ProjectList: {id: 'screen.projects', defaultMessage: 'Projects'},
  Import: {id: 'screen.import', defaultMessage: 'Import'},
  Settings: {id: 'screen.settings', defaultMessage: 'Settings'},
  Standard: {id: 'screen.standard', defaultMessage: 'Standard'},
  Editor: {id: 'screen.editor', defaultMessage: 'Map editor'},
  Objects: {id: 'screen.objects', defaultMessage: 'Objects'},
  Evacuation: {id: 'screen.evacuation', defaultMessage: 'Evacuation'},
  Findings: {id: 'screen.findings', defaultMessage: 'Findings'},
  HeatMap: {id: 'screen.heatMap', defaultMessage: 'Heat map'},
  Scenarios: {id: 'screen.scenarios', defaultMessage: 'Scenarios'},
  Compare: {id: 'screen.compare', defaultMessage: 'Compare'},
  Results: {id: 'screen.results', defaultMessage: 'Results'},
  Export: {id: 'screen.export', defaultMessage: 'Export'},
});
