import {memo, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import type {IconName} from '../../../components/Icon';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/Sheet';
import {ObjectRow} from '../../Objects/ObjectRow';
import {useEditor, useEditorState} from '../state/EditorContext';
import {attempt, carryOut, select} from '../state/outcomes';
import {GapRow} from './GapRow';
import {LengthSheet} from './LengthSheet';

const m = defineMessages({
  pick: {id: 'editor.pick', defaultMessage: 'Which one?'},
  discardTitle: {
    id: 'editor.discard.title',
    defaultMessage: 'Discard this shape?',
  },
  discardMessage: {
    id: 'editor.discard.message',
    defaultMessage: 'It is not finished, so it has not been saved.',
  },
  discard: {id: 'editor.discard', defaultMessage: 'Discard'},
  keep: {id: 'editor.discard.keep', defaultMessage: 'Keep drawing'},
});

/** Zoomed far out, a finger covers the whole site. */
const MOST_TO_PICK = 12;

/** Whatever the editor has to ask before it can go on. */
export const PromptSheet = memo(function PromptSheet(): ReactElement | null {
  const {formatMessage} = useIntl();
  const editor = useEditor();
  const prompt = useEditorState(state => state.prompt);
  const close = (): void => editor.store.setState({prompt: null});

  switch (prompt?.kind) {
    case undefined:
      return null;
    case 'length':
      return <LengthSheet question={prompt} onClose={close} />;
    case 'discard':
      return (
        <ConfirmSheet
          danger
          title={formatMessage(m.discardTitle)}
          message={formatMessage(m.discardMessage)}
          confirmLabel={formatMessage(m.discard)}
          cancelLabel={formatMessage(m.keep)}
          onClose={close}
          onConfirm={() => {
            select(editor, null);
            prompt.proceed();
          }}
        />
      );
    case 'pick':
      return (
        <Sheet
          title={formatMessage(m.pick)}
          onClose={close}
          flush
          testID="editor.pick">
          {prompt.refs.slice(0, MOST_TO_PICK).map(ref => {
            const Row = ref.gapId ? GapRow : ObjectRow;
            return (
              <Row
                key={ref.gapId ?? ref.id}
                compact
                target={ref}
                onPress={() => select(editor, ref, prompt.at)}
              />
            );
          })}
        </Sheet>
      );
    case 'question':
      return (
        <Sheet title={formatMessage(prompt.title)} onClose={close} flush>
          {prompt.answers.map(({icon, label, detail, choose}) => (
            <ListRow
              key={icon}
              icon={icon as IconName}
              title={formatMessage(label)}
              subtitle={formatMessage(detail, prompt.values)}
              onPress={() =>
                attempt(editor, () => carryOut(editor, choose())) || close()
              }
            />
          ))}
        </Sheet>
      );
  }
});
