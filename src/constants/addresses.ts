/** Each screen's address in the browser. The server and the service worker answer these with the app. */
export const ADDRESSES = {
  Discover: '',
  Search: 'search',
  Learn: 'learn',
  Path: 'learn/path',
  Drill: 'learn/:drill',
  Library: 'library',
  Collection: 'library/:id',
  PerformCollection: 'library/:id/perform',
  Me: 'me',
  Composers: 'browse/composers',
  Sets: 'browse/sets',
  Composer: 'browse/composers/:composer',
  Set: 'browse/sets/:composer/:set',
  PerformSet: 'browse/sets/:composer/:set/perform',
  Score: 'score/:id',
  Player: 'play/:id',
  Take: 'play/:id/takes/:take',
} as const;

/** Pages under this address need a member's token. */
export const MEMBERS_MEDIA = '/vip-media/';
