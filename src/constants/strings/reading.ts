export const READING = {
  nowPreview: 'The whole piece now needs VIP. This is its preview.',
  seeVip: 'See VIP',
};
