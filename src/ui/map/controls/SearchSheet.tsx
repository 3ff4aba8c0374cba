import {useState, type ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';
import {Keyboard, StyleSheet, View} from 'react-native';

import type {Place} from '../../../device/geocoder/geocoder';
import {Button} from '../../components/Button';
import {Input} from '../../components/Input';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useServices} from '../../contexts/ServicesContext';
import {space} from '../../theme';

export const searchWords = defineMessages({
  title: {id: 'search.title', defaultMessage: 'Search for a place'},
  field: {id: 'search.field', defaultMessage: 'Place or address'},
  submit: {id: 'search.submit', defaultMessage: 'Search'},
  offline: {id: 'search.offline', defaultMessage: 'Search needs internet'},
  failed: {
    id: 'search.failed',
    defaultMessage: 'Search unavailable, try again',
  },
  nothing: {
    id: 'search.nothing',
    defaultMessage: 'No places found. Try adding a town or a country.',
  },
  credit: {
    id: 'search.credit',
    defaultMessage: 'Nominatim · © OpenStreetMap contributors',
  },
});

type Props = {
  online: boolean;
  onPick: (place: Place) => void;
  onClose: () => void;
};

/** Sends on submit only: Nominatim's policy bans searching as the user types. */
export function SearchSheet({online, onPick, onClose}: Props): ReactElement {
  const {formatMessage} = useIntl();
  const {geocoder} = useServices();
  const [query, setQuery] = useState('');
  const [result, setResult] = useState<Place[] | 'searching' | 'failed' | null>(
    null,
  );
  const canSearch = online && query.trim() !== '' && result !== 'searching';

  async function search(): Promise<void> {
    if (!canSearch) return;
    Keyboard.dismiss();
    setResult('searching');
    setResult(await geocoder.search(query).catch(() => 'failed' as const));
  }

  const places = Array.isArray(result) ? result : null;
  const problem = !online
    ? 'offline'
    : result === 'failed'
      ? result
      : places?.length === 0
        ? 'nothing'
        : null;
  return (
    <Sheet
      flush
      title={formatMessage(searchWords.title)}
      onClose={onClose}
      testID="search.sheet"
      dock={
        <>
          <Button
            icon="search"
            label={formatMessage(searchWords.submit)}
            busy={result === 'searching'}
            disabled={!canSearch}
            onPress={search}
          />
          <Text variant="note" style={styles.credit}>
            {formatMessage(searchWords.credit)}
          </Text>
        </>
      }>
      <View style={styles.form}>
        <Input
          autoFocus
          autoCorrect={false}
          label={formatMessage(searchWords.field)}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={search}
        />
        {problem && (
          <Notice
            tone={problem === 'nothing' ? 'info' : 'warning'}
            message={formatMessage(searchWords[problem])}
          />
        )}
      </View>
      {places?.map((place, index) => {
        const [name = '', ...region] = place.name.split(', ');
        // A house number comes as a part of its own.
        const title = /^\d/.test(name)
          ? [name, ...region.splice(0, 1)].join(', ')
          : name;
        return (
          <ListRow
            key={index}
            compact
            icon="place"
            title={title}
            subtitle={region.join(', ')}
            onPress={() => onPick(place)}
            testID="search.result"
          />
        );
      })}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: {gap: space.m, paddingHorizontal: space.page, paddingBottom: space.xs},
  credit: {textAlign: 'center'},
});
