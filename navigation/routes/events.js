export const EVENT_ROUTES = {
  EventDetail: {
    path: 'events/:eventId',
    getComponent: () => require('../../screens/events/EventDetailScreen').default,
  },
  EventEntrants: { getComponent: () => require('../../screens/events/EventEntrantsScreen').default },
  CreateEvent: { path: 'events/new', getComponent: () => require('../../screens/events/CreateEventScreen').default },
  EditEvent: { getComponent: () => require('../../screens/events/EditEventScreen').default },
  RepeatEvent: { getComponent: () => require('../../screens/events/RepeatEventScreen').default },
};
