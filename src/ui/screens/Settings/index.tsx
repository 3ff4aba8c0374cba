import Constants from 'expo-constants';
import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Choice} from '../../components/Choice';
import {Screen} from '../../components/Screen';
import {Section} from '../../components/Section';
import {Text} from '../../components/Text';
import {usePreferences} from '../../contexts/PreferencesContext';
import {MapSettings} from './MapSettings';
import {RiskThresholdFields} from './RiskThresholdFields';
import {StandardList} from './StandardList';

const m = defineMessages({
  units: {id: 'settings.units', defaultMessage: 'Units'},
  metric: {id: 'settings.metric', defaultMessage: 'Metric'},
  imperial: {id: 'settings.imperial', defaultMessage: 'Imperial'},
  language: {id: 'settings.language', defaultMessage: 'Language'},
  languageNote: {
    id: 'settings.languageNote',
    defaultMessage: 'The Spanish text is machine-made.',
  },
  about: {id: 'settings.about', defaultMessage: 'Crowd Capacity {version}'},
  privacy: {
    id: 'settings.privacy',
    defaultMessage:
      'Your projects are kept on this device. The internet is used only for the map and for place search.',
  },
});

// Each in its own language, so that anybody can find theirs.
const LANGUAGES = [
  {value: 'en', label: 'English'},
  {value: 'es', label: 'Español'},
] as const;

export function SettingsScreen(): ReactElement {
  const {formatMessage} = useIntl();
  const {units, language, set} = usePreferences(preferences => preferences);
  return (
    <Screen>
      <Section>
        <Choice
          label={formatMessage(m.units)}
          options={[
            {value: 'metric', label: formatMessage(m.metric)},
            {value: 'imperial', label: formatMessage(m.imperial)},
          ]}
          value={units}
          onChange={units => set({units})}
        />
        <Choice
          label={formatMessage(m.language)}
          options={LANGUAGES}
          value={language}
          onChange={language => set({language})}
        />
        <Text variant="note">{formatMessage(m.languageNote)}</Text>
      </Section>
      <StandardList />
      <RiskThresholdFields />
      <MapSettings />
      <Section
        title={formatMessage(m.about, {version: Constants.expoConfig?.version})}
        note={formatMessage(m.privacy)}
      />
    </Screen>
  );
}
