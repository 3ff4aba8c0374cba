import type {MessageDescriptor} from '@formatjs/intl';

// Left alone, FormatJS types every message as taking no values unless each
// is declared a second time in a type argument.
type Plain<Messages> = {[Key in keyof Messages]: MessageDescriptor};

declare module '@formatjs/intl' {
  export function defineMessages<M extends Plain<M>>(messages: M): Plain<M>;
}
