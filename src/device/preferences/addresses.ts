import {defineMessages} from '@formatjs/intl';

import {PlanProblem} from '../../core/plan/problem';

const m = defineMessages({
  web: {
    id: 'address.web',
    defaultMessage: 'Enter a web address that starts with https://',
  },
  template: {
    id: 'address.template',
    defaultMessage:
      'The address needs {placeholders} in it, and nothing else in braces',
  },
});

const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

export function checkAddress(address: string): PlanProblem | null {
  try {
    new URL(address);
    if (/^https?:\/\/[^\s/]\S*$/.test(address)) return null;
  } catch {}
  return new PlanProblem(m.web);
}

export function checkTileAddress(address: string): PlanProblem | null {
  const isTemplate =
    PLACEHOLDERS.every(placeholder => address.includes(placeholder)) &&
    !/[{}]/.test(address.replace(/\{[zxy]\}/g, ''));
  return (
    checkAddress(address) ??
    (isTemplate
      ? null
      : new PlanProblem(m.template, {placeholders: PLACEHOLDERS.join(' ')}))
  );
}
