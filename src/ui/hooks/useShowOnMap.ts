import {useNavigation} from '@react-navigation/native';

import type {Routes} from '../navigation/routes';

/** Goes back to the editor, with an object selected or a place in view. */
export function useShowOnMap(): (where?: Routes['Editor']) => void {
  const navigation = useNavigation();
  return where => navigation.navigate('Editor', where, {pop: true});
}
