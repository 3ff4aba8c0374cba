import type {ReactElement, ReactNode} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';

import type {ObjectRef, Plan} from '../../core/plan/records';
import {objectName} from '../../core/text/objectName';
import {AfterOpening} from '../components/AfterOpening';
import {Panel} from '../components/Panel';
import {SheetHeader} from '../components/SheetHeader';
import {useProject} from '../contexts/ProjectContext';
import {space} from '../theme';

export type FrameProps = {
  target: ObjectRef;
  onClose: () => void;
  /** How much of the screen's foot is covered; 0 beside `PANEL_INSET`. */
  onHeight?: (px: number) => void;
  /** The plan as it would be if the drag in hand ended here. */
  preview?: Plan | null;
  /** What to ask before all else. */
  firstField?: ReactNode;
  /** The sizes that can be typed, set right under the key figures. */
  shapeFields?: ReactNode;
  /** The editor's buttons, set after the object's own fields. */
  actions?: ReactNode;
};

export type SheetProps<Record> = {record: Record; frame: FrameProps};

type Props = {
  frame: FrameProps;
  badge?: ReactNode;
  /** The main fields and figures: in view without scrolling. */
  lead: ReactNode;
  /** Further fields, above the editor's buttons. */
  fields?: ReactNode;
  children?: ReactNode;
  restingHeight?: number;
};

export function SheetFrame({
  frame: {target, onClose, onHeight, firstField, shapeFields, actions},
  badge,
  lead,
  fields,
  children,
  restingHeight = 330,
}: Props): ReactElement {
  const intl = useIntl();
  const title = useProject(({plan}) => objectName(intl, plan, target));
  return (
    <Panel
      label={title}
      testID="object-sheet"
      restingHeight={restingHeight}
      onHeight={onHeight}
      onClose={onClose}
      header={
        <SheetHeader
          title={title}
          lines={1}
          trailing={badge}
          onClose={onClose}
        />
      }>
      <View style={styles.lead}>
        {firstField}
        {lead}
        {shapeFields}
      </View>
      <AfterOpening>
        {fields}
        <View style={[styles.lead, styles.actions]}>{actions}</View>
        {children}
      </AfterOpening>
    </Panel>
  );
}

const styles = StyleSheet.create({
  lead: {paddingHorizontal: space.page, gap: space.m},
  actions: {paddingTop: space.l},
});
