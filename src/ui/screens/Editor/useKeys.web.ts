import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';

import {finish, redo, remove, stepOut, undo} from './state/commands';
import {useEditor} from './state/EditorContext';
import type {Editor} from './state/editorStore';

type Command = (editor: Editor) => unknown;

const PLAIN: Record<string, Command> = {
  enter: finish,
  delete: remove,
  backspace: remove,
};
const WITH_CONTROL: Record<string, Command> = {z: undo, y: redo};

function commandFor(event: KeyboardEvent): Command | undefined {
  const key = event.key.toLowerCase();
  if (!event.ctrlKey && !event.metaKey) return PLAIN[key];
  return key === 'z' && event.shiftKey ? redo : WITH_CONTROL[key];
}

const isTyping = (): boolean =>
  Boolean(
    document.activeElement?.matches(
      'input[type="text"], input:not([type]), textarea',
    ),
  );
const isModalOpen = (): boolean =>
  Boolean(document.querySelector('[aria-modal="true"]'));

/** The keyboard, except while a field or a modal sheet has it. */
export function useKeys(): void {
  const editor = useEditor();
  useFocusEffect(
    useCallback(() => {
      const listening = new AbortController();
      const options = {capture: true, signal: listening.signal};
      // A clicked button keeps the focus; only one tabbed to should take Enter.
      let tabbed = false;
      let isOurs = false;

      function onKeyDown(event: KeyboardEvent): void {
        tabbed ||= event.key === 'Tab';
        isOurs = !isTyping() && !isModalOpen();
        if (!isOurs) return;
        const {tool, task} = editor.store.getState();
        if (event.key === 'Enter' && (tabbed || !(tool ?? task))) return;
        const command = commandFor(event);
        if (!command) return;
        event.preventDefault();
        event.stopPropagation();
        command(editor);
      }

      // A modal sheet closes as Escape comes up, so one opened sooner would not stay.
      function onKeyUp(event: KeyboardEvent): void {
        if (event.key !== 'Escape') return;
        if (isOurs) {
          event.stopPropagation();
          stepOut(editor);
        } else if (!isModalOpen()) {
          (document.activeElement as HTMLElement | null)?.blur();
        }
      }

      window.addEventListener('keydown', onKeyDown, options);
      window.addEventListener('keyup', onKeyUp, options);
      window.addEventListener('pointerdown', () => (tabbed = false), options);
      return () => listening.abort();
    }, [editor]),
  );
}
