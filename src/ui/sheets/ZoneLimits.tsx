import {useState, type ReactElement} from 'react';
import {defineMessages} from 'react-intl';
import {StyleSheet} from 'react-native';

import {policyFor} from '../../core/analysis/occupancy';
import {checkOwnDensity} from '../../core/editing/retype';
import {OFFERED_DENSITIES} from '../../core/objects/zone';
import {FIELD_LABELS} from '../../core/plan/fieldLabels';
import {describeProblem} from '../../core/plan/problem';
import type {Zone} from '../../core/plan/records';
import {Button} from '../components/Button';
import {Choice} from '../components/Choice';
import {Notice} from '../components/Notice';
import {NumberField} from '../components/NumberField';
import {Row} from '../components/Row';
import {useProject} from '../contexts/ProjectContext';
import {useFormatter} from '../hooks/useFormatter';
import {useRecordEdit} from '../hooks/useRecordEdit';
import {space} from '../theme';

const m = defineMessages({
  open: {id: 'zone.limits', defaultMessage: 'Seats or its own density'},
  noSeats: {id: 'zone.noSeats', defaultMessage: 'Standing'},
  offers: {id: 'zone.densityOffers', defaultMessage: 'Usual densities'},
  standard: {
    id: 'zone.standardDensity',
    description: 'The safe density that the standard gives this type of zone',
    defaultMessage: 'Standard',
  },
  capped: {
    id: 'zone.densityCapped',
    defaultMessage: '{problem}. The maximum is used.',
  },
});

/** A zone's seats and its own safe density: one button until it has either. */
export function ZoneLimits({zone}: {zone: Zone}): ReactElement {
  const format = useFormatter();
  const {formatMessage} = format.intl;
  const standard = useProject(({plan}) => plan.standard);
  const bind = useRecordEdit('zones', zone);
  const hasLimit = (zone.seats ?? zone.safeDensity) !== undefined;
  const [isOpen, setIsOpen] = useState(hasLimit);

  // Once shown they stay, or emptying a field would take it from under the keyboard.
  if (hasLimit && !isOpen) setIsOpen(true);
  if (!isOpen) {
    return (
      <Button
        variant="text"
        icon="add"
        label={formatMessage(m.open)}
        onPress={() => setIsOpen(true)}
        style={styles.open}
      />
    );
  }

  const policy = policyFor(standard, zone.type);
  const offers = [
    {name: m.standard, density: undefined},
    ...OFFERED_DENSITIES.filter(({density}) => density <= policy.maxDensity),
  ];
  // Another standard, or a file, can put it over.
  const excess = checkOwnDensity(standard, zone);
  return (
    <>
      <Row minWidth={130}>
        <NumberField
          optional
          label={formatMessage(FIELD_LABELS.seats)}
          placeholder={formatMessage(m.noSeats)}
          quantity="people"
          rule="seats"
          value={zone.seats ?? null}
          onChange={(seats, step) =>
            bind('seats').onChange(seats ?? undefined, step)
          }
        />
        <NumberField
          optional
          label={formatMessage(FIELD_LABELS.safeDensity)}
          placeholder={format.editable('density', policy.safeDensity)}
          quantity="density"
          rule="safeDensity"
          value={zone.safeDensity ?? null}
          onChange={(typed, step) => {
            const safeDensity = typed ?? undefined;
            const problem =
              !step.isTakenBack &&
              checkOwnDensity(standard, {...zone, safeDensity});
            return problem || bind('safeDensity').onChange(safeDensity, step);
          }}
        />
      </Row>
      {excess && (
        <Notice
          tone="warning"
          message={formatMessage(m.capped, {
            problem: describeProblem(format, excess),
          })}
        />
      )}
      <Choice
        label={formatMessage(m.offers)}
        options={offers.map(({name, density}) => ({
          value: String(density ?? ''),
          label: `${formatMessage(name)} · ${format.figure('density', density ?? policy.safeDensity)}`,
        }))}
        value={String(zone.safeDensity ?? '')}
        onChange={value =>
          bind('safeDensity').onChange(value ? Number(value) : undefined)
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  open: {alignSelf: 'flex-start', marginLeft: -space.m},
});
