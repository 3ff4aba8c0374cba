import {defineMessages} from '@formatjs/intl';

/** What the user may add to the documents' title block, in its order. */
export const detailWords = defineMessages({
  venue: {id: 'details.venue', defaultMessage: 'Venue'},
  eventDates: {id: 'details.eventDates', defaultMessage: 'Event dates'},
  organiser: {id: 'details.organiser', defaultMessage: 'Organiser'},
  author: {
    id: 'details.author',
    description: 'Who drew up the plan',
    defaultMessage: 'Author',
  },
  notes: {id: 'details.notes', defaultMessage: 'Notes'},
});

export type Detail = keyof typeof detailWords;

export const DETAILS = Object.keys(detailWords) as Detail[];
