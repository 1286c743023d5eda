export const tracking = {
  notificationTitle: 'Walking {{trailName}}',
  notificationText: 'Your guide is leading the way. Location stops when you pause or leave.',
};
