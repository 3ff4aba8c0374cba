import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {useProject} from '../../../contexts/ProjectContext';
import {screenTitles} from '../../../navigation/screenTitles';

const SCREENS = [
  ['Evacuation', 'directions-run'],
  ['Findings', 'fact-check'],
  ['HeatMap', 'local-fire-department'],
  ['Scenarios', 'alt-route'],
  ['Results', 'assessment'],
  ['Export', 'ios-share'],
  ['Objects', 'format-list-bulleted'],
  ['Import', 'file-open'],
  ['Settings', 'settings'],
] as const;

export function EditorMenu({onClose}: {onClose: () => void}): ReactElement {
  const {formatMessage} = useIntl();
  const navigation = useNavigation();
  const name = useProject(({plan}) => plan.project.name);
  return (
    <Sheet title={name} onClose={onClose} flush testID="editor.menu">
      {SCREENS.map(([screen, icon]) => (
        <ListRow
          key={screen}
          compact
          icon={icon}
          title={formatMessage(screenTitles[screen])}
          onPress={() => {
            onClose();
            navigation.navigate(screen);
          }}
        />
      ))}
    </Sheet>
  );
}
