import {defineMessages} from '@formatjs/intl';
import {Platform} from 'react-native';

import {PlanProblem} from '../../core/plan/problem';

const m = defineMessages({
  web: {
    id: 'address.web',
    defaultMessage: 'Enter a web address that starts with https://',
  },
  unencrypted: {
    id: 'address.unencrypted',
    defaultMessage:
      'Phones block http:// addresses. Enter one that starts with https://',
  },
  template: {
    id: 'address.template',
    defaultMessage:
      'The address needs {placeholders} in it, and nothing else in braces',
  },
});

const PLACEHOLDERS = ['{z}', '{x}', '{y}'];

function isWebAddress(address: string): boolean {
  try {
    new URL(address);
    return /^https?:\/\/[^\s/]\S*$/.test(address);
  } catch {
    return false;
  }
}

export function checkAddress(address: string): PlanProblem | null {
  if (!isWebAddress(address)) return new PlanProblem(m.web);
  const isBlocked = Platform.OS !== 'web' && address.startsWith('http:');
  return isBlocked ? new PlanProblem(m.unencrypted) : null;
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
